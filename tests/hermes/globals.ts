import { TextDecoder } from "expo/src/winter/TextDecoder";

// What React Native and Expo add to the bare VM, as far as the rules use it.
if ("HermesInternal" in globalThis) {
  Object.assign(globalThis, {
    TextDecoder,
    window: globalThis,
    self: globalThis,
    performance: { now: Date.now },
  });
} else {
  // Node is the reference, so it keeps its own decoder when the app installs a fuller one.
  const own = globalThis.TextDecoder;
  Object.defineProperty(globalThis, "TextDecoder", { get: () => own, set() {} });
}
