import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

export interface Keystore {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

// By default iOS refuses a read while the phone is locked, which is when a background task runs.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keystore: Keystore = {
  get: (name) => getItemAsync(name, OPTIONS),
  set: (name, value) => setItemAsync(name, value, OPTIONS),
  remove: (name) => deleteItemAsync(name, OPTIONS),
};
