import type { KeyValueStorage } from '../services/deviceServices';

const STORAGE_KEY = 'hasSeenWelcome';

export async function loadHasSeenWelcome(
  storage: KeyValueStorage,
): Promise<boolean> {
  return (await storage.getItem(STORAGE_KEY)) !== null;
}

export function saveHasSeenWelcome(storage: KeyValueStorage): Promise<void> {
  return storage.setItem(STORAGE_KEY, 'true');
}
