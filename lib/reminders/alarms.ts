import { AppState } from "react-native";
import { translator } from "@/lib/i18n/translator";
import type { Instant } from "@/lib/ledger/types";
import { TRIAL_RING } from "@/lib/phone/trial-ring";
import { androidModule, type AlarmHindrance } from "./android-module";
import { promptToNotify } from "./notify-prompt";
import { wallClockOf } from "./times";
import type { DeviceAlarms } from "./types";

/** Android's alarms, through our own module. iOS and the browser have twins of this file. */
export const deviceAlarms: DeviceAlarms = {
  capacity: 1000,
  ringsWhenClosed: true,
  set({ language, noteIds, rings }) {
    const t = translator.getFixedT(language);
    return androidModule.setTimetable(
      JSON.stringify({
        channelName: t("notes.alarm.channel"),
        openLabel: t("phone.openAlarm"),
        dismissLabel: t("notes.alarm.dismiss"),
        noteIds,
        rings: rings.map((ring) => ({ ...ring, at: wallClockOf(ring.at) })),
      }),
    );
  },
  missingPermissions: () => androidModule.missingPermissions(),
  // Wrapped, so that expo-notifications loads at the first prompt and not at launch.
  askToNotify: () => promptToNotify(),
  openSettings: (permission) => androidModule.openSettings(permission),
  listen({ open }) {
    function openTapped(): void {
      const noteId = androidModule.takeTappedNote();
      if (noteId !== null && noteId !== TRIAL_RING) open(noteId);
    }
    openTapped();
    // A tap passes through an activity of its own, so ours resumes even if it was in front.
    const appState = AppState.addEventListener("change", (state) => state === "active" && openTapped());
    return () => appState.remove();
  },
};

/** When a trial alarm last sounded. Null on a platform that keeps no account of it. */
export const trialSoundedAt: (() => Promise<Instant | null>) | null = () =>
  androidModule.soundedAt(TRIAL_RING);

/** Null on a platform that lets an app see none. */
export const alarmHindrances: (() => Promise<AlarmHindrance[]>) | null = () => androidModule.hindrances();
