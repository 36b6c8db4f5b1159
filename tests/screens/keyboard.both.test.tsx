import { screen } from "@testing-library/react-native";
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
