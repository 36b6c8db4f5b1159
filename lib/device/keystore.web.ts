import type { Keystore } from "./keystore";

// A browser has no keystore. Whoever can use this browser profile can read these values.
export const keystore: Keystore = {
  get: async (name) => localStorage.getItem(name),
  set: async (name, value) => localStorage.setItem(name, value),
  remove: async (name) => localStorage.removeItem(name),
};
