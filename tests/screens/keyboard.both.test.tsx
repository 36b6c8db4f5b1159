import { act, screen } from "@testing-library/react-native";
import { newLock } from "@/lib/lock/stored-lock";
import { lockNow, replaceLock } from "@/store/lock";
import { find, isClearOfKeyboard, keyboardIsUp, launch, raiseKeyboard, tap, type } from "../support/app";
import { addParty, emptyLedger } from "../support/ledger";

beforeEach(async () => {
  await emptyLedger();
  await addParty();
  await launch();
  await tap("add-party");
  await raiseKeyboard();
});

test("a dialog stands above the keyboard, and its first tap counts", async () => {
  await type("party-name", "Meena");
  await tap("back");
  expect([keyboardIsUp(), isClearOfKeyboard(find("confirm"))]).toEqual([true, true]);
  await tap("confirm");
  expect(screen.queryByTestId("party-name")).toBeNull();
});

test("a namesake is named above the form for as long as the keyboard is up", async () => {
  await type("party-name", "Ravi Stores");
  expect(await screen.findByTestId("duplicate-banner", {}, { timeout: 30_000 })).toHaveTextContent(
    /Ravi Stores/,
  );
  await tap("see-duplicate");
  expect([keyboardIsUp(), screen.queryByTestId("duplicate-banner")]).toEqual([false, null]);
  await tap("duplicate-party");
  expect(find("party-balance")).toBeOnTheScreen();
});

test("no namesake shows over the lock, and the first tap on Unlock counts", async () => {
  await type("party-name", "Ravi Stores");
  await screen.findByTestId("duplicate-banner", {}, { timeout: 30_000 });
  await replaceLock(await newLock("1234", "0000", null));
  await act(async () => lockNow());
  await raiseKeyboard();
  expect(screen.queryByTestId("duplicate-banner")).toBeNull();
  await type("lock-pin", "1234");
  await tap("unlock");
  expect(screen.queryByTestId("lock")).toBeNull();
  await replaceLock(null);
});
