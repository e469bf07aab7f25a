import type { Language, QuestionCreate } from '@/api/schema';

import { DriverPage } from '../pages/driverPage';
import type { Device } from '../support/device';
import { test as baseTest } from '../support/screenshotFixtures';
import type { TestOrganisation } from '../support/testOrganisation';

export const questions: Partial<QuestionCreate>[] = [
  {
    category: 'hydraulics',
    okAnswer: 'no',
    onNotOk: 'shutdown',
    texts: {
      en: 'Can you see oil on the mast, the hoses or the floor?',
      de: 'Sehen Sie Öl am Hubmast, an den Schläuchen oder am Boden?',
    },
  },
  {
    category: 'tyres',
    texts: { en: 'Are the tyres free of cuts?', de: 'Sind die Reifen frei von Schnitten?' },
  },
  {
    category: 'safety',
    mandatory: false,
    texts: {
      de: 'Sind alle Sicherheitskennzeichnungen, das Tragfähigkeitsdiagramm und die Warnhinweise am Fahrerschutzdach, am Hubmast und an der Batterieabdeckung vollständig vorhanden, sauber und gut lesbar?',
    },
  },
];

async function createSite(organisation: TestOrganisation, device: Device, language: Language) {
  const checklist = await organisation.createPublishedChecklist(
    await Promise.all(questions.map((question) => organisation.createQuestion(question))),
    { name: 'Electric counterbalance' },
  );
  const truck = await organisation.createTruck({ fleetNumber: 'FL-07', checklistId: checklist.id });
  const driver = new DriverPage(device, language);
  await driver.signIn(organisation.driver);
  return { checklist, truck, driver, t: driver.t };
}

interface Fixtures {
  site: Awaited<ReturnType<typeof createSite>>;
  /** Like `site`, with the checklist on the phone. */
  readySite: Fixtures['site'];
}

export const test = baseTest.extend<Fixtures>({
  site: async ({ organisation, device, language }, provide) =>
    provide(await createSite(organisation, device, language)),
  readySite: async ({ site, device }, provide) => {
    await site.driver.downloadChecklist(site.checklist);
    await device.restartApp();
    await provide(site);
  },
});
