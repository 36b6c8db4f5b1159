import { create } from "zustand";
import type { Preferences } from "@/lib/db/settings";
import { matchesHash } from "@/lib/device/digest";
import { phoneLock, type PhoneProof } from "@/lib/device/phone-lock";
import { toAsciiDigits } from "@/lib/ledger/digits";
import { Refusal } from "@/lib/ledger/refusal";
import { digitsOfCode } from "@/lib/lock/recovery-code";
import { writeLock, type StoredLock } from "@/lib/lock/stored-lock";
import { waitLeft } from "@/lib/lock/tries";
import { dismissToast } from "./feedback";
import { loadLock, useLock } from "./lock";
import { changeSettings, currentLocale, useSettings } from "./settings";

/** How the owner last came in, until the screens have answered it. */
export const useArrival = create<{ arrival?: { fromCounter: boolean; forgotPin: boolean } }>(() => ({}));

/** A keystore that cannot be written must not shut the owner out, so the change holds in memory whatever comes of it. */
async function note(changes: Partial<StoredLock>): Promise<void> {
  const { lock } = useLock.getState();
  if (!lock) return;
  useLock.setState({ lock: { ...lock, ...changes } });
  await writeLock({ ...lock, ...changes }).catch(() => undefined);
}

async function letIn(forgotPin: boolean): Promise<void> {
  await note({ wrongTries: 0, counterIsOpen: false });
  const fromCounter = useLock.getState().holder === "counter";
  if (fromCounter) dismissToast();
  useLock.setState({ holder: "owner", pinWanted: false, leftAt: null });
  useArrival.setState({ arrival: { fromCounter, forgotPin } });
}

export async function unlockByPin(typed: string): Promise<void> {
  const { lock } = useLock.getState();
  const pin = toAsciiDigits(typed.trim());
  if (pin === "") throw new Refusal("lock.badPin");
  if (!lock || waitLeft(lock, Date.now()) > 0) throw new Refusal("lock.wrong");
  if (await matchesHash(pin, lock.pinHash)) return letIn(false);
  // It is counted before it is told, so that killing the app cannot undo the count.
  await note({ wrongTries: lock.wrongTries + 1, lastTryAt: Date.now() });
  throw new Refusal("lock.wrong");
}

export async function unlockByCode(typed: string): Promise<void> {
  if (!(await matchesHash(digitsOfCode(typed), useLock.getState().lock?.codeHash ?? "")))
    throw new Refusal("lock.code.wrong");
  await letIn(true);
}

export async function phoneAccepts(proof: PhoneProof): Promise<boolean> {
  const { t } = currentLocale();
  return (
    (await phoneLock?.prove(proof, { promptMessage: t("lock.title"), cancelLabel: t("common.cancel") })) ??
    false
  );
}

/** Resolves to whether it did. */
export async function unlockByBiometrics(): Promise<boolean> {
  const accepted = useLock.getState().lock?.biometrics === true && (await phoneAccepts("biometrics"));
  if (accepted) await letIn(false);
  return accepted;
}

/** Whoever comes in this way leaves a notice. A ledger that cannot take it is opened all the same, to be rescued. */
async function bypass(how: NonNullable<Preferences["bypass"]>["how"]): Promise<void> {
  const changes = { bypass: { how, at: Date.now(), dismissed: false }, lockIsOn: how !== "lostKey" };
  await changeSettings(changes).catch(() => useSettings.setState(changes));
  await letIn(true);
}

export async function unlockByScreenLock(): Promise<void> {
  if (await phoneAccepts("screenLock")) await bypass("screenLock");
}

/** With no PIN left to check, the phone's own lock is the only proof, and a phone without one needs none. */
export async function unlockWithoutKey(): Promise<void> {
  await loadLock();
  if (useLock.getState().lock) return;
  const hasNoLock = (failure: unknown): boolean => failure instanceof Refusal;
  if (!phoneLock || (await phoneAccepts("screenLock").catch(hasNoLock))) await bypass("lostKey");
}
