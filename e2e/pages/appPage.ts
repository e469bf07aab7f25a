import { expect, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import type { Language, SignInRequest } from '@/api/schema';
import { translationOptions } from '@/i18n/resources';

import type { Device } from '../support/device';

const translations = createInstance();
void translations.init(translationOptions);

/** What every role can do in the app. Locators ignore the screens lower in the stack. */
export class AppPage {
  readonly page: Page;
  readonly t: TFunction;

  constructor(
    readonly device: Device,
    readonly language: Language = 'en',
  ) {
    this.page = device.page;
    this.t = translations.getFixedT(language);
  }

  getText(text: string | RegExp) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string | RegExp) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Resolves once no skeleton is shown. */
  waitForContent() {
    const skeleton = this.page.getByRole('progressbar', { name: this.t('common.loading') });
    return expect(skeleton).toHaveCount(0);
  }

  pressButton(name: string | RegExp) {
    return this.getButton(name).click();
  }

  /** Presses the row or card that contains `text`. */
  pressRow(text: string) {
    return this.page.getByRole('button', { name: text }).click();
  }

  selectOption(name: string) {
    return this.page.getByRole('radio', { name }).click();
  }

  confirmDialog(name: string) {
    return this.page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
  }

  goBack() {
    return this.pressButton(this.t('common.back'));
  }

  async submitSignIn({ email, password }: SignInRequest) {
    await this.getField(this.t('auth.email')).fill(email);
    await this.getField(this.t('auth.password')).fill(password);
    await this.pressButton(this.t('auth.signIn'));
  }

  async signIn(login: SignInRequest) {
    await this.submitSignIn(login);
    await expect(this.getField(this.t('auth.email'))).toBeHidden();
  }

  openSettings() {
    return this.pressButton(this.t('settings.title'));
  }

  /** Starts on a home screen. */
  async signOut() {
    const name = this.t('settings.signOut');
    await this.openSettings();
    await this.pressButton(name);
    await this.confirmDialog(name);
  }
}
