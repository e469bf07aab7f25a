import type { KeyValueStorage } from '@/services/storage/storage';

import { FailureInjector } from './failureInjector';

export class InMemoryKeyValueStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  readonly failures = new FailureInjector<keyof KeyValueStorage>();

  async getAllKeys(): Promise<string[]> {
    this.failures.throwIfFailing('getAllKeys');
    return [...this.items.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    this.failures.throwIfFailing('multiGet');
    return keys.map((key) => [key, this.items.get(key) ?? null]);
  }

  async setItem(key: string, value: string): Promise<void> {
    this.failures.throwIfFailing('setItem');
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.failures.throwIfFailing('removeItem');
    this.items.delete(key);
  }
}
