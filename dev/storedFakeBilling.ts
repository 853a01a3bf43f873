import { createFakeBilling, type FakeBilling } from './fakeBilling';

const STORAGE_KEY = 'dosemark.billing';

/** A fake store that remembers its mode and its purchase across reloads, as a real one does. */
export function createStoredFakeBilling(
  storage: Pick<Storage, 'getItem' | 'setItem'>,
): FakeBilling {
  const billing = createFakeBilling(JSON.parse(storage.getItem(STORAGE_KEY) ?? '{}'));
  const saveState = (): void => storage.setItem(STORAGE_KEY, JSON.stringify(billing.getState()));
  billing.subscribe(saveState);
  return { ...billing, purchase: (id) => billing.purchase(id).finally(saveState) };
}
