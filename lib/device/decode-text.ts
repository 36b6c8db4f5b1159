import { TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { ensureString } from "ensure-string";

// Expo's own decoder knows only UTF-8, and Excel also saves text as UTF-16 and as Windows-1252.
Object.assign(globalThis, { TextDecoder });

export function decodeText(bytes: Uint8Array): string {
  return ensureString(bytes);
}
