import account from './account.json';
import auth from './auth.json';
import catalogue from './catalogue.json';
import common from './common.json';
import driver from './driver.json';
import errors from './errors.json';
import fleet from './fleet.json';
import nfc from './nfc.json';
import notifications from './notifications.json';
import settings from './settings.json';
import team from './team.json';
import uploads from './uploads.json';

export const pl = {
  account,
  auth,
  catalogue,
  common,
  driver,
  errors,
  fleet,
  nfc,
  notifications,
  settings,
  team,
  uploads,
};
