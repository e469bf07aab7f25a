import { i18n } from '@/i18n/i18n';

import { createAccountFields } from './accountFields';

const fields = createAccountFields(i18n.getFixedT('en'));

test.each([
  ['email', ' dana@depot.local ', 'dana@depot.local'],
  ['displayName', '  Dana \n Okafor ', 'Dana Okafor'],
  ['accessCode', ' acd – e3 467 ', 'ACDE3467'],
  ['newPassword', ' with spaces ', ' with spaces '],
] as const)('%s parses "%s" as "%s"', (name, text, expected) => {
  expect(fields[name].schema.parse(text)).toBe(expected);
});

test.each([
  ['email', 'dana@example'],
  ['displayName', '   '],
  ['organisationName', 'x'.repeat(81)],
  ['accessCode', 'ACDE-346'],
  ['currentPassword', ''],
  ['newPassword', 'x'.repeat(7)],
  ['newPassword', 'x'.repeat(129)],
] as const)('%s refuses "%s"', (name, text) => {
  expect(fields[name].schema.safeParse(text).success).toBe(false);
});
