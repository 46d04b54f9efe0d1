import { storage } from '@/platform/storage';

/** Unsent text, stored on the device under its account. */
export interface Draft<Value> {
  read: () => Value | null;
  write: (value: Value) => void;
  remove: () => void;
}

function getKeyPrefix(accountId: string): string {
  return `draft.${accountId}.`;
}

export function getDraft<Value>(accountId: string, name: string): Draft<Value> {
  const key = getKeyPrefix(accountId) + name;
  return {
    read: () => JSON.parse(storage.getItem(key) ?? 'null') as Value | null,
    write: (value) => storage.setItem(key, JSON.stringify(value)),
    remove: () => storage.removeItem(key),
  };
}

export function listDraftNames(accountId: string): string[] {
  const prefix = getKeyPrefix(accountId);
  return storage
    .listKeys()
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length));
}

export function clearDrafts(accountId: string): void {
  for (const name of listDraftNames(accountId)) getDraft(accountId, name).remove();
}
