// The parts of a phone that backup uses.
jest.mock("axios", () => {
  const axios = jest.requireActual("axios");
  // No test can open a connection: until connectFirebase replaces it, the only adapter refuses.
  axios.defaults.adapter = () => Promise.reject(new Error("A test sent a request with no stand-in."));
  return axios;
});
jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    items,
    getItemAsync: jest.fn(async (name) => items.get(name) ?? null),
    setItemAsync: jest.fn(async (name, value) => void items.set(name, value)),
    deleteItemAsync: jest.fn(async (name) => void items.delete(name)),
  };
});
jest.mock("expo-network", () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock("expo-task-manager", () => {
  const tasks = new Map();
  return { tasks, defineTask: (name, run) => tasks.set(name, run) };
});
jest.mock("expo-background-task", () => {
  const registered = new Map();
  return {
    registered,
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    registerTaskAsync: async (name, options) => void registered.set(name, options),
    unregisterTaskAsync: async (name) => void registered.delete(name),
  };
});

jest.mock("@/lib/device/transfers", () => ({
  transfers: {
    begin: jest.fn(async () => {}),
    end: jest.fn(async () => {}),
    clearHttpCache: jest.fn(async () => {}),
  },
}));
