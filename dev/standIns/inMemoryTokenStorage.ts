import type { TokenStorage } from '@/services/storage/storage';

import { FailureInjector } from './failureInjector';

export class InMemoryTokenStorage implements TokenStorage {
  readonly tokens = new Map<string, string>();
  readonly failures = new FailureInjector<keyof TokenStorage>();

  async getToken(credentialId: string): Promise<string | null> {
    this.failures.throwIfFailing('getToken');
    return this.tokens.get(credentialId) ?? null;
  }

  async setToken(credentialId: string, token: string): Promise<void> {
    this.failures.throwIfFailing('setToken');
    this.tokens.set(credentialId, token);
  }

  async deleteToken(credentialId: string): Promise<void> {
    this.failures.throwIfFailing('deleteToken');
    this.tokens.delete(credentialId);
  }
}
