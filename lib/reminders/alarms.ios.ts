import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import { TRIAL_RING } from "@/lib/phone/trial-ring";
import { promptToNotify } from "./notify-prompt";
import type { Ring } from "./times";
import type { DeviceAlarms } from "./types";

const identifierOf = ({ noteId, at }: Ring): string => `${noteId}@${at}`;
const noteOf = (request: Notifications.NotificationRequest): string => String(request.content.data?.noteId);

/** Every ring is a notification of its own: iOS's repeating triggers have no start, and skip short months. */
export const deviceAlarms: DeviceAlarms = {
  capacity: 64,
  ringsWhenClosed: true,
  async set({ noteIds, rings }) {
    // Until notifications are allowed, iOS may refuse them. The return from its prompt sets them.
    const wanted = (await Notifications.getPermissionsAsync()).granted ? rings : [];
    const identifiers = new Set(wanted.map(identifierOf));
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (!identifiers.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    for (const ring of wanted) {
      // iOS refuses a time that has passed meanwhile. A known identifier replaces its notification.
      if (ring.at - Date.now() < 1000) continue;
      await Notifications.scheduleNotificationAsync({
        identifier: identifierOf(ring),
        content: {
          title: ring.title,
          data: { noteId: ring.noteId },
          sound: true,
          interruptionLevel: "timeSensitive",
        },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: ring.at },
      });
    }
    for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
      if (!noteIds.includes(noteOf(request)))
        await Notifications.dismissNotificationAsync(request.identifier);
    }
  },
  missingPermissions: async () =>
    (await Notifications.getPermissionsAsync()).granted ? [] : ["notifications"],
  askToNotify: promptToNotify,
  openSettings: () => openSettings(),
  listen({ open }) {
    function openTapped(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const noteId = noteOf(response.notification.request);
      if (noteId !== TRIAL_RING) open(noteId);
    }
    // Without a handler, nothing shows while the app is in front.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    openTapped(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(openTapped);
    return () => taps.remove();
  },
};

/** iOS forgets a notification that was swiped away. */
export const trialSoundedAt = null;

export const alarmHindrances = null;
