import { randomUUID } from 'node:crypto';

import { getData } from '@dev/seeding/apiUser';

import type { TestOrganisation } from '../support/testOrganisation';

/** Repeats or cuts `text` to exactly `length` characters, the last of which is not a space. */
function resizeText(text: string, length: number) {
  return text.padEnd(length, ` ${text}`).slice(0, length).replace(/ $/, '.');
}

/** Each text has the maximum length of its field in the server's schemas. */
export const LONG_TEXTS = {
  organisation: resizeText(
    'Norddeutsche Tiefkühllogistikgesellschaft Bremerhaven-Überseehafen',
    80,
  ),
  manager: resizeText('Maximiliane Freifrau von Hohenberg-Schwarzenfeld', 80),
  driver: resizeText('Aleksandra Wiśniewska-Brzęczyszczykiewicz', 80),
  fleetNumber: resizeText('Schubmaststapler-Tiefkühllager 2027-0012', 40),
  model: resizeText('Jungheinrich ETV 216i mit Dreifachhubgerüst und beheizter Fahrerkabine', 80),
  moduleId: '04A1B2C3D4E5F607'.repeat(8),
  checklist: resizeText('Abfahrtskontrolle im Tiefkühlhochregallager, Früh- und Spätschicht', 80),
  area: resizeText('Warenausgang und Verladerampen der Hallen 12 bis 18', 80),
  category: resizeText('Sicherheitskennzeichnungen und Aufkleber', 40),
  photoQuestion: resizeText(
    'Sind das Tragfähigkeitsdiagramm und die Warnhinweise am Fahrerschutzdach gut lesbar?',
    200,
  ),
  shutdownQuestion: resizeText(
    'Halten Betriebsbremse und Feststellbremse den beladenen Stapler auf der Verladerampe?',
    200,
  ),
  defectNote: resizeText(
    'Vorne links an der Batterieabdeckung, seit Schichtbeginn schlimmer.',
    300,
  ),
  resolutionNote: resizeText('Bremsschlauch ersetzt, entlüftet und mit Last Probe gefahren.', 500),
};

export async function createLongTextSite(organisation: TestOrganisation) {
  const { api } = organisation.manager;
  await getData(api.PATCH('/me', { body: { displayName: LONG_TEXTS.manager } }));
  await getData(api.PATCH('/orgs/current', { body: { name: LONG_TEXTS.organisation } }));
  const driver = await organisation.addDriver({
    displayName: LONG_TEXTS.driver,
    email: `${`${randomUUID()}@`.padEnd(242, 'tiefkuehllogistik.')}.example.com`,
  });
  const { category } = LONG_TEXTS;
  const questions = await Promise.all([
    organisation.createQuestion({ category, texts: { de: LONG_TEXTS.photoQuestion } }),
    organisation.createQuestion({
      category,
      texts: { de: LONG_TEXTS.shutdownQuestion },
      onNotOk: 'shutdown',
    }),
  ]);
  const checklist = await organisation.createPublishedChecklist(questions, {
    name: LONG_TEXTS.checklist,
    area: LONG_TEXTS.area,
  });
  const truck = await organisation.createTruck({
    fleetNumber: LONG_TEXTS.fleetNumber,
    model: LONG_TEXTS.model,
    nfcModuleId: LONG_TEXTS.moduleId,
    checklistId: checklist.id,
  });
  const defects = questions.map(({ id }) => ({ questionId: id, note: LONG_TEXTS.defectNote }));
  const uploadFailedCheck = () => organisation.uploadCheck(truck, { defects }, driver);
  return { manager: organisation.manager, driver, checklist, truck, uploadFailedCheck };
}
