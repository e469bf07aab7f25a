import { expect } from '@playwright/test';

import type { AnswerValue, Truck } from '@/api/schema';
import { checkSessionSchema } from '@/domain/checkSession';

import { AppPage } from './appPage';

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

  submitCheck() {
    return this.pressButton(this.t('driver.review.submit'));
  }

  async completeCheck(truck: TappedTruck, values: AnswerValue[]) {
    await this.startCheck(truck);
    await this.answerQuestions(...values);
    await this.submitCheck();
  }

  async unlockTruck({ nfcModuleId }: TappedTruck) {
    await this.pressButton(this.t('driver.result.unlock'));
    await this.device.tapModule(nfcModuleId);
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
