import { device } from './state';

export const mmkv = {
  createMMKV({ id }) {
    const file = () => device.storage.get(id) ?? device.storage.set(id, new Map()).get(id)!;
    return {
      getString: (key) => file().get(key),
      set: (key, value) => void file().set(key, value),
      remove: (key) => file().delete(key),
      clearAll: () => file().clear(),
    };
  },
};

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
const WHEN_UNLOCKED = 5;

function isReadable(accessibility: number) {
  return device.lock === 'unlocked' || (device.lock === 'locked' && accessibility !== WHEN_UNLOCKED);
}

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  async getItemAsync(key) {
    const item = device.keychain.get(key);
    if (item && !isReadable(item.accessibility)) throw new Error('User interaction is not allowed');
    return item?.value ?? null;
  },
  /** As on iOS, overwriting leaves the item's accessibility as it was. */
  async setItemAsync(key, value, { keychainAccessible = WHEN_UNLOCKED } = {}) {
    device.keychain.set(key, { value, accessibility: device.keychain.get(key)?.accessibility ?? keychainAccessible });
  },
  deleteItemAsync: async (key) => void device.keychain.delete(key),
};

/** Everything in MMKV as one text, to search for what must not be there. */
export function storedText(): string {
  return [...device.storage.values()].flatMap((file) => [...file.values()]).join('\n');
}
