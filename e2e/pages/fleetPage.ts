import { readFile } from 'node:fs/promises';

import type { Locator } from '@playwright/test';

import { AppPage } from './appPage';
import { waitForSharedHtml } from '../pdf/waitForSharedHtml';

type FilterName = 'date' | 'truck' | 'driver' | 'result';

/** The manager's home, trucks, history and defects. Each `open` method starts on home. */
export class FleetPage extends AppPage {
  getRow(text: string | RegExp) {
    return this.page.getByRole('button', { name: text });
  }

  openTrucks() {
    return this.pressButton(new RegExp(`^(\\d+ )?${this.t('fleet.trucks.title')}$`));
  }

  openHistory() {
    return this.pressRow(this.t('fleet.history.title'));
  }

  openDefects() {
    const emptySiteLink = this.getButton(this.t('fleet.defects.title'));
    return this.getRow(this.t('fleet.home.openDefects')).or(emptySiteLink).click();
  }

  pressSetupStep(name: 'checklist' | 'truck' | 'drivers') {
    return this.pressRow(this.t(`fleet.setup.${name}`));
  }

  async readModule(moduleId: string) {
    await this.pressButton(this.t('fleet.editor.readModule'));
    await this.device.tapModule(moduleId);
  }

  async selectChecklist(name: string) {
    await this.pressRow(`${this.t('fleet.truck.checklist')}:`);
    await this.selectOption(name);
  }

  /** Starts on the truck list. */
  async fillNewTruck(fleetNumber: string, moduleId: string) {
    await this.pressButton(this.t('fleet.trucks.add'));
    await this.getField(this.t('fleet.editor.fleetNumber')).fill(fleetNumber);
    await this.readModule(moduleId);
  }

  saveTruck() {
    return this.pressButton(this.t('fleet.editor.save'));
  }

  pressFilter(name: FilterName) {
    return this.pressRow(`${this.t(`fleet.history.${name}`)}:`);
  }

  async setFilter(name: FilterName, option: string) {
    await this.pressFilter(name);
    await this.selectOption(option);
  }

  /** Resolves the file that the app hands to the share sheet. */
  async exportCsv(buttonName: string | RegExp = this.t('fleet.export.csv')) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressButton(buttonName),
    ]);
    return readFile(await download.path(), 'utf8');
  }

  async exportReport() {
    await this.pressButton(this.t('fleet.export.report'));
    return waitForSharedHtml(this.device);
  }

  /** Starts on a defect, or on the defect list, where it takes the first one. */
  async fillResolution(note: string) {
    await this.getButton(this.t('fleet.defects.resolve')).first().click();
    await this.getField(this.t('fleet.resolve.note')).fill(note);
  }

  /** The width in pixels of the photo that has loaded inside `container`, or 0. */
  getPhotoWidth(container: Locator) {
    return container
      .locator('img')
      .evaluateAll((images: HTMLImageElement[]) => images.at(-1)?.naturalWidth ?? 0);
  }
}
