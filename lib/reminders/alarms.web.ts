import type { Instant } from "@/lib/ledger/types";
import { TRIAL_RING } from "@/lib/phone/trial-ring";
import type { Ring } from "./times";
import type { DeviceAlarms, RingListener } from "./types";

// A timer stands still while the computer sleeps, so a long wait is taken in short ones.
const LONGEST_WAIT_MS = 30_000;

let waiting: Ring[] = [];
let listener: RingListener | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;
/** A timetable that was worked out just before a ring may arrive just after it. */
const lastShown = new Map<string, Instant>();

function advance(): void {
  clearTimeout(timer);
  if (!listener) return;
  const now = Date.now();
  const dueByNote = new Map(waiting.filter(({ at }) => at <= now).map((ring) => [ring.noteId, ring]));
  waiting = waiting.filter(({ at }) => at > now);
  // It has no note to offer, so its own screen shows that it came.
  if (dueByNote.delete(TRIAL_RING)) localStorage.setItem(TRIAL_RING, String(now));
  for (const ring of dueByNote.values()) {
    lastShown.set(ring.noteId, ring.at);
    listener.show(ring);
  }
  if (waiting[0]) timer = setTimeout(advance, Math.min(waiting[0].at - now, LONGEST_WAIT_MS));
}

/** A browser has no alarms: the page itself shows a reminder, for as long as it is open. */
export const deviceAlarms: DeviceAlarms = {
  capacity: 1000,
  ringsWhenClosed: false,
  async set({ noteIds, rings }) {
    const late = waiting.filter(({ noteId, at }) => at <= Date.now() && noteIds.includes(noteId));
    waiting = [...late, ...rings.filter(({ noteId, at }) => lastShown.get(noteId) !== at)];
    advance();
  },
  missingPermissions: async () => [],
  askToNotify: async () => true,
  openSettings: async () => undefined,
  listen(newListener) {
    listener = newListener;
    advance();
    return () => {
      listener = undefined;
      advance();
    };
  },
};

export const trialSoundedAt = async (): Promise<Instant | null> =>
  Number(localStorage.getItem(TRIAL_RING)) || null;

export const alarmHindrances = null;
