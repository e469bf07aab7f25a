import { createCanvas, loadImage } from '@napi-rs/canvas';
import decodeQrCode from 'jsqr';

import { AppPage } from './appPage';
import { waitForSharedHtml } from '../pdf/waitForSharedHtml';

/** The manager's questions and checklists. */
export class CataloguePage extends AppPage {
  /** Starts on Manager home. */
  openCatalogue() {
    return this.pressRow(this.t('fleet.home.catalogue'));
  }

  /** Starts on Manager home. */
  openChecklists() {
    return this.pressRow(this.t('fleet.home.checklists'));
  }

  openQrCode(name: string) {
    return this.pressButton(this.t('catalogue.checklists.showQrOf', { name }));
  }

  /** Presses the question or checklist with exactly this title. */
  pressTitle(title: string) {
    return this.getText(title).click();
  }

  searchQuestions(text: string) {
    return this.page
      .getByRole('searchbox', { name: this.t('catalogue.questions.search') })
      .fill(text);
  }

  enterQuestionText(text: string) {
    return this.getField(this.t('catalogue.questionEditor.text')).fill(text);
  }

  async selectFieldOption(fieldLabel: string, optionLabel: string) {
    await this.pressRow(`${fieldLabel}:`);
    await this.selectOption(optionLabel);
  }

  toggleQuestion(name: string) {
    return this.page.getByRole('checkbox', { name }).click();
  }

  async moveQuestion(title: string, number: number) {
    await this.pressTitle(title);
    const name = this.t('catalogue.order.position', { number });
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async selectMenuAction(label: string) {
    await this.pressButton(this.t('catalogue.checklistMenu.open'));
    await this.page.getByRole('dialog').getByRole('button', { name: label, exact: true }).click();
  }

  /** Decodes the QR code on the screen, as another phone's camera would. */
  async readQrCode() {
    const code = this.page.getByRole('img', { name: this.t('catalogue.qr.code') });
    const image = await loadImage(await code.screenshot());
    const { width, height } = image;
    const context = createCanvas(width, height).getContext('2d');
    context.drawImage(image, 0, 0);
    const result = decodeQrCode(context.getImageData(0, 0, width, height).data, width, height);
    if (!result) throw new Error('The screen has no readable QR code');
    return result.data;
  }

  async exportPdf() {
    await this.pressButton(this.t('catalogue.qr.exportPdf'));
    return waitForSharedHtml(this.device);
  }
}
