import type { PasswordReset, Role, SignInRequest } from '@/api/schema';

import { AppPage } from './appPage';

export class AccountPage extends AppPage {
  async signUp({ displayName, email, password }: SignInRequest & { displayName: string }) {
    await this.pressButton(this.t('auth.signUp.title'));
    await this.getField(this.t('auth.name')).fill(displayName);
    await this.getField(this.t('auth.email')).fill(email);
    await this.getField(this.t('auth.password')).fill(password);
    await this.pressButton(this.t('auth.signUp.submit'));
  }

  async createOrganisation(name: string) {
    await this.pressRow(this.t('account.create.title'));
    await this.getField(this.t('team.organisation.name')).fill(name);
    await this.pressButton(this.t('account.create.submit'));
  }

  async joinOrganisation(inviteCode: string) {
    await this.pressRow(this.t('account.join.title'));
    await this.submitInviteCode(inviteCode);
  }

  async submitInviteCode(inviteCode: string) {
    await this.getField(this.t('team.invite.code')).fill(inviteCode);
    await this.pressButton(this.t('account.join.submit'));
  }

  async resetPassword({ email, code, newPassword }: PasswordReset) {
    await this.getField(this.t('auth.email')).fill(email);
    await this.pressButton(this.t('auth.forgot.link'));
    await this.pressButton(this.t('auth.forgot.enterCode'));
    await this.submitResetCode(code, newPassword);
  }

  async submitResetCode(code: string, newPassword: string) {
    await this.getField(this.t('auth.code')).fill(code);
    await this.getField(this.t('auth.newPassword')).fill(newPassword);
    await this.pressButton(this.t('auth.reset.submit'));
  }

  /** Starts on a home screen. */
  async openSetting(title: string) {
    await this.openSettings();
    // An exact match, because "Leave organisation" contains the title of another row.
    const has = this.page.getByText(title, { exact: true });
    await this.page.getByRole('button').filter({ has }).click();
  }

  async changePassword(currentPassword: string, newPassword: string) {
    await this.openSetting(this.t('account.password.title'));
    await this.getField(this.t('account.password.current')).fill(currentPassword);
    await this.getField(this.t('auth.newPassword')).fill(newPassword);
    await this.pressButton(this.t('account.save'));
  }

  async deleteAccount(password: string) {
    await this.openSetting(this.t('account.delete.title'));
    await this.getField(this.t('auth.password')).fill(password);
    await this.submitDeletion();
  }

  async submitDeletion() {
    await this.pressButton(this.t('account.delete.title'));
    await this.confirmDialog(this.t('account.delete.confirm'));
  }

  /** Starts in Settings, or on a deactivated member's home screen. */
  async openLeaveDialog(password: string) {
    await this.pressRow(this.t('account.leave.title'));
    await this.getField(this.t('auth.password')).fill(password);
    await this.pressButton(this.t('account.leave.title'));
  }

  openTeam() {
    return this.pressButton(new RegExp(`^${this.t('team.title')}`));
  }

  async openMember({ displayName }: { displayName: string }) {
    await this.openTeam();
    await this.page.getByRole('searchbox').fill(displayName);
    await this.pressRow(displayName);
  }

  async selectRole(role: Role) {
    await this.pressRow(`${this.t('team.role.label')}:`);
    await this.selectOption(this.t(`settings.roles.${role}`));
  }

  async changeRole(role: Role) {
    await this.selectRole(role);
    await this.confirmDialog(this.t('team.role.confirm'));
  }

  async changeActivation(action: 'deactivate' | 'reactivate') {
    await this.pressButton(this.t(`team.${action}.action`));
    await this.confirmDialog(this.t(`team.${action}.action`));
  }

  /** The invite code or reset code on the screen. */
  getAccessCode() {
    return this.getText(/^[A-Z\d]{4}-[A-Z\d]{4}$/).innerText();
  }
}
