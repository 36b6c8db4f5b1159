import { act, screen, waitFor } from "@testing-library/react-native";
import { authenticateAsync } from "expo-local-authentication";
import { switcher } from "expo-screen-capture";
import { getItemAsync, items } from "expo-secure-store";
import { Platform } from "react-native";
import { DAY_MS } from "@/lib/db/figures";
import { readLock } from "@/lib/lock/stored-lock";
import { replaceLock } from "@/store/lock";
import { unlockByCode, unlockByPin } from "@/store/unlocking";
import { everyRow, openText, SAMPLE_TEXT, savedText } from "../storage/support";
import { find, launch, settle, tap, type } from "../support/app";
import { addParty, emptyLedger } from "../support/ledger";
import { moveApp } from "../support/reminders";
import { CODE, enter, isLocked, launchWithLock, restart } from "./support";

const MINUTE = 60_000;
const realNow = Date.now;
let ahead;

async function away(milliseconds) {
  act(() => moveApp("background"));
  ahead += milliseconds;
  act(() => moveApp("active"));
  await settle();
}

async function choosePin(pin, again = pin) {
  await type("lock-pin", pin);
  await type("lock-pin-again", again);
  await tap("save");
}

beforeEach(async () => {
  ahead = 0;
  Date.now = () => realNow() + ahead;
  await emptyLedger();
  await addParty();
});

test("a PIN in any of our digits locks at start, is kept only as a hash, and outlives a copy", async () => {
  await launch();
  for (const step of ["settings", "app-lock"]) await tap(step);
  await choosePin("246");
  expect(find("error")).toHaveTextContent("Use 4 to 8 digits.");
  await choosePin("২৪৬৮১৩৫৭", "२४६८१३५७");
  const code = find("recovery-code").props.children;
  expect(items.has("app-lock")).toBe(false);
  await tap("confirm");
  expect(switcher.hiddenBy).toBe(Platform.OS);

  const everywhere = JSON.stringify([[...items], await everyRow()]);
  for (const secret of ["24681357", "২৪৬৮", code, code.replaceAll(" ", "")])
    expect(everywhere).not.toContain(secret);
  expect(await savedText()).not.toMatch(/lock|hash/i);

  await openText(SAMPLE_TEXT);
  await restart();
  expect(isLocked()).toBe(true);
  await enter("24681357");
  expect(find("total-get")).toHaveTextContent("₹1,299.50");
});

test("a short trip does not ask, a long one does, and the form keeps what was typed", async () => {
  await launchWithLock({ minutesAway: 5 });
  for (const step of ["party-row", "gave"]) await tap(step);
  await type("amount", "120+45");
  await away(4 * MINUTE);
  expect(isLocked()).toBe(false);

  for (const time of [5 * MINUTE, -MINUTE]) {
    await away(time);
    expect([isLocked(), screen.queryByTestId("amount", { includeHiddenElements: true })]).toEqual([
      true,
      null,
    ]);
    await enter("2468");
  }
  await tap("save");
  expect(find("party-balance")).toHaveTextContent("₹165");
});

test("wrong tries wait longer each time, across restarts, and even the right PIN waits", async () => {
  await launchWithLock({ wrongTries: 4 });
  await restart();
  for (const minutes of [1, 3, 10]) {
    await enter("0000");
    ahead += (minutes - 0.9) * MINUTE;
    await restart();
    await expect(unlockByPin("2468")).rejects.toThrow("lock.wrong");
    expect(find("error")).toHaveTextContent(/Try again in 0:\d\d/);
    ahead += MINUTE;
    await waitFor(() => expect(find("unlock")).toBeEnabled(), { timeout: 15_000 });
  }
  await enter("2468");
  expect([isLocked(), (await readLock()).wrongTries]).toEqual([false, 0]);
});

test("the recovery code opens it during a wait, and a new PIN replaces both", async () => {
  await launchWithLock({ wrongTries: 20, lastTryAt: Date.now() });
  await restart();
  await tap("forgot-pin");
  await enter("0417 9926 3059", "lock-code");
  expect(find("error")).toHaveTextContent("That is not the recovery code.");
  await enter("০৪১৭-৯৯২৬-৩০৫৮", "lock-code");
  await choosePin("1111");
  await tap("confirm");
  expect(screen.queryByTestId("bypass-notice")).toBeNull();

  await restart();
  await expect(unlockByCode(CODE)).rejects.toThrow("lock.code.wrong");
  await enter("1111");
  expect(isLocked()).toBe(false);
});

test("the phone's screen lock opens it, and leaves a notice that no clock clears within the week", async () => {
  await launchWithLock();
  await restart();
  await tap("forgot-pin");
  await tap("unlock-screen-lock");
  authenticateAsync.mockResolvedValueOnce({ success: false, error: "not_enrolled" });
  await tap("unlock-screen-lock");
  expect(find("error")).toHaveTextContent(/no screen lock/);

  authenticateAsync.mockResolvedValueOnce({ success: true });
  for (const step of ["unlock-screen-lock", "back"]) await tap(step);
  await act(() => replaceLock(null));
  await away(6.9 * DAY_MS);
  expect(screen.queryByTestId("bypass-dismiss")).toBeNull();
  await away(1.2 * DAY_MS);
  await tap("bypass-dismiss");
  expect(screen.queryByTestId("bypass-notice")).toBeNull();
  ahead = 0;
  await restart();
  expect(find("bypass-notice")).toHaveTextContent(/screen lock: \d+ \w+ \d{4}/);
});

test("a fingerprint opens it only if the owner chose that, and never falls back on the phone's PIN", async () => {
  await launchWithLock();
  await restart();
  expect(screen.queryByTestId("unlock-biometrics")).toBeNull();
  await enter("2468");
  for (const step of ["settings", "app-lock"]) await tap(step);
  expect(screen.queryByTestId("lock-off")).toBeNull();
  await enter("2468");
  authenticateAsync.mockResolvedValueOnce({ success: true }).mockResolvedValueOnce({ success: true });
  await tap("lock-biometrics");
  await restart();
  expect(isLocked()).toBe(false);
  expect(authenticateAsync.mock.lastCall[0].disableDeviceFallback).toBe(true);
  await restart();
  expect(isLocked()).toBe(true);
});

test.each([{ success: true }, { success: false, error: "not_enrolled" }])(
  "when the keystore has lost its item, the ledger opens after %j, with a notice",
  async (answer) => {
    await launchWithLock();
    items.clear();
    await restart();
    await tap("unlock");
    expect(find("lock-lost")).toBeOnTheScreen();
    authenticateAsync.mockResolvedValueOnce(answer);
    await tap("unlock");
    expect(find("lock-pin-again")).toBeOnTheScreen();
    await restart();
    expect(find("party-row")).toHaveTextContent(/Ravi/);
    expect(find("bypass-notice")).toHaveTextContent(/which the phone had lost/);
  },
);

test("a keystore that fails only once still wants the PIN", async () => {
  await launchWithLock();
  getItemAsync.mockRejectedValueOnce(new Error("Busy"));
  await restart();
  await tap("unlock");
  expect([isLocked(), screen.queryByTestId("lock-lost")]).toEqual([true, null]);
});

test("a lock that a removed app left in the keystore does not guard a new install", async () => {
  await launchWithLock();
  await emptyLedger();
  await restart();
  expect(find("start")).toBeOnTheScreen();
  expect(await readLock()).toBeNull();
});
