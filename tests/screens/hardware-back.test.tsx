import { act, screen } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter } from "react-native";
import { waitFor } from "@/store/task";
import { find, launch, settle, tap, type } from "../support/app";
import { addParty, emptyLedger } from "../support/ledger";

const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation(() => undefined);

/** The event that Android sends to React Native's own BackHandler. */
async function pressBack() {
  act(() => void DeviceEventEmitter.emit("hardwareBackPress"));
  await settle();
}

beforeEach(async () => {
  exitApp.mockClear();
  await emptyLedger();
  await addParty();
  await launch();
});

test("Back closes a screen, then a tab, and only then the app", async () => {
  for (const step of ["tab-cash-book", "settings"]) await tap(step);
  await pressBack();
  expect(find("cash-in")).toBeOnTheScreen();
  await pressBack();
  expect(find("tab-dashboard")).toBeSelected();
  expect(exitApp).not.toHaveBeenCalled();
  await pressBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});

test("Back asks before typed input is lost, and a second Back keeps editing", async () => {
  for (const step of ["party-row", "gave"]) await tap(step);
  await type("amount", "500");
  await pressBack();
  expect(find("confirm")).toBeOnTheScreen();
  await pressBack();
  expect(screen.queryByTestId("confirm")).toBeNull();
  expect(find("amount")).toHaveDisplayValue("500");
  await pressBack();
  await tap("confirm");
  expect(find("party-balance")).toHaveTextContent("₹0");
});

test("Back does nothing during a job that cannot be stopped", async () => {
  await tap("settings");
  let finish;
  act(() => void waitFor("storage.wait", () => new Promise((resolve) => (finish = resolve))));
  await settle();
  await pressBack();
  await act(async () => finish());
  expect(find("save-copy")).toBeOnTheScreen();
  expect(exitApp).not.toHaveBeenCalled();
});
