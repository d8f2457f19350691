import { device } from './state';

const PAGE_BYTES = 16 * 1024;

/** As in MMKV, a write is appended, and clearing only cuts the file to one page and starts again at its top. */
export const mmkv = {
  createMMKV({ id }) {
    const file = () =>
      device.storage.get(id) ?? device.storage.set(id, { values: new Map(), bytes: '', end: 0 }).get(id)!;
    const fileToChange = () => {
      if (device.fileChangesLeft-- <= 0) throw new Error('The file cannot be changed');
      return file();
    };
    return {
      contains: (key) => file().values.has(key),
      getString: (key) => file().values.get(key),
      set(key, value) {
        const { values, bytes, end } = fileToChange();
        values.set(key, value);
        const record = key + value;
        file().bytes = bytes.slice(0, end) + record + bytes.slice(end + record.length);
        file().end += record.length;
      },
      remove: (key) => fileToChange().values.delete(key),
      clearAll: () =>
        Object.assign(fileToChange(), { values: new Map(), bytes: file().bytes.slice(0, PAGE_BYTES), end: 0 }),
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

/** All that MMKV's files hold, old values too, as one text, to search for what must not be there. */
export function storedText(): string {
  return [...device.storage.values()].map(({ bytes }) => bytes).join('\n');
}
