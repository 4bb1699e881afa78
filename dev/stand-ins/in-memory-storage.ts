import type { KeyValueStorage } from "@/services/key-value-storage"

export interface InMemoryStorage extends KeyValueStorage {
  valuesByKey: Map<string, string>
}

export function createInMemoryStorage(): InMemoryStorage {
  const valuesByKey = new Map<string, string>()
  return {
    valuesByKey,
    getAllKeys: async () => [...valuesByKey.keys()],
    getItem: async (key) => valuesByKey.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, valuesByKey.get(key) ?? null]),
    setItem: async (key, value) => void valuesByKey.set(key, value),
    removeItem: async (key) => void valuesByKey.delete(key),
  }
}
