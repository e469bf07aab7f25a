import { expect } from '@playwright/test';

import type { AnswerValue, QuestionCreate, Truck } from '@/api/schema';
import { checkSessionSchema } from '@/domain/checkSession';
import type { TapOptions } from '@dev/standIns/nfc/simulatedConnection';

import { AppPage } from './appPage';
import type { Device } from '../support/device';
import type { TestOrganisation } from '../support/testOrganisation';

type TappedTruck = Pick<Truck, 'nfcModuleId'>;

export class DriverPage extends AppPage {
  async scanChecklist({ qrContent }: { qrContent: string }) {
    await this.pressButton(this.t('driver.scanChecklist'));
    await this.device.scanCode(qrContent);
  }

  async downloadChecklist(checklist: { qrContent: string; name: string }) {
    await this.scanChecklist(checklist);
    await expect(this.getText(checklist.name)).toBeVisible();
  }

  async startCheck({ nfcModuleId }: TappedTruck) {
    await this.pressButton(this.t('driver.startCheck'));
    await this.device.tapModule(nfcModuleId);
  }

  /** Waits for each question to leave, since the next one has the same buttons. */
  async answerQuestions(...values: AnswerValue[]) {
    for (const value of values) {
      const button = await this.getButton(this.t(`driver.runner.${value}`)).elementHandle();
      await button?.click();
      await button?.waitForElementState('hidden');
    }
  }

  async addPhoto() {
    await this.pressButton(this.t('driver.photo.take'));
    await this.pressButton(this.t('driver.photo.confirm'));
    await expect(this.getButton(this.t('driver.photo.confirm'))).toBeHidden();
  }

  /** Starts on a question whose NO asks for a photo. */
  async reportDefect() {
    await this.answerQuestions('no');
    await this.addPhoto();
    await this.pressButton(this.t('common.next'));
  }

  /** The truck's first question must be one whose NO shuts it down. Ends on the result. */
  async shutDownTruck(truck: TappedTruck) {
    await this.startCheck(truck);
    await this.answerQuestions('no');
    await this.device.tapModule(truck.nfcModuleId);
  }

  async leaveCheck() {
    await this.pressButton(this.t('driver.runner.leave'));
    await this.confirmDialog(this.t('driver.runner.leave'));
  }

  submitCheck() {
    return this.pressButton(this.t('driver.review.submit'));
  }

  async completeCheck(truck: TappedTruck, values: AnswerValue[]) {
    await this.startCheck(truck);
    await this.answerQuestions(...values);
    await this.submitCheck();
  }

  async unlockTruck({ nfcModuleId }: TappedTruck, options?: TapOptions) {
    await this.pressButton(this.t('driver.result.unlock'));
    await this.device.tapModule(nfcModuleId, options);
  }

  returnHome() {
    return this.pressButton(this.t('driver.backToHome'));
  }

  async getStoredSessions() {
    const records = await this.page.evaluate(() =>
      Object.entries<string>(localStorage)
        .filter(([key]) => key.startsWith('prelift:session:'))
        .map(([, text]) => JSON.parse(text) as { value: unknown }),
    );
    return records.map(({ value }) => checkSessionSchema.parse(value));
  }
}

/** Creates a truck with a checklist, signs the driver in, and downloads that checklist. */
export async function prepareDriver(
  device: Device,
  organisation: TestOrganisation,
  questions: Partial<QuestionCreate>[],
) {
  const site = await organisation.createTruckWithChecklist(questions);
  const driver = new DriverPage(device);
  await driver.signIn(organisation.driver);
  await driver.downloadChecklist(site.checklist);
  return { ...site, driver };
}
