import type { KeyValueStorage } from './platform/platformServices';

/** Returns null for a missing or unreadable item, so that damaged storage never prevents the start of the app. */
export async function readJson<T>(storage: KeyValueStorage, key: string): Promise<T | null> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? 'null') as T | null;
  } catch {
    return null;
  }
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}
