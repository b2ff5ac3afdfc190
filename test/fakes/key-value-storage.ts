import type { KeyValueStorage } from '@/services/services'

export interface FakeKeyValueStorage extends KeyValueStorage {
  items: Map<string, string>
}

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const items = new Map<string, string>()
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key: string, value: string): Promise<void> {
      items.set(key, value)
    },
  }
}
