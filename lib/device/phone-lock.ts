import { authenticateAsync } from "expo-local-authentication";
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";
import { Refusal } from "@/lib/ledger/refusal";

export type PhoneProof = "biometrics" | "screenLock";

export interface PhoneLock {
  /** Resolves to whether the phone accepted its holder. */
  prove(proof: PhoneProof, words: { promptMessage: string; cancelLabel: string }): Promise<boolean>;
  hideFromSwitcher(hidden: boolean): Promise<void>;
}

const NOT_SET_UP = ["not_enrolled", "not_available", "passcode_not_set"];

export const phoneLock: PhoneLock | undefined = {
  async prove(proof, words) {
    // Staff know the phone's PIN, so a failed finger must not fall back on it.
    const result = await authenticateAsync(
      proof === "biometrics" ? { ...words, disableDeviceFallback: true, fallbackLabel: "" } : words,
    );
    if (!result.success && NOT_SET_UP.includes(result.error)) throw new Refusal(`lock.${proof}.missing`);
    return result.success;
  },
  hideFromSwitcher(hidden) {
    if (Platform.OS === "ios")
      return hidden ? enableAppSwitcherProtectionAsync(1) : disableAppSwitcherProtectionAsync();
    return hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};
