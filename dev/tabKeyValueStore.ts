import type { KeyValueStore } from '@/services/native/KeyValueStore';

/** Storage that belongs to one browser tab, so that two tabs are two phones. */
export const tabKeyValueStore: KeyValueStore = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
};
