import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Contact, requestPermissionsAsync } from "expo-contacts";
import { impactAsync } from "expo-haptics";
import { openURL } from "expo-linking";
import { Share } from "react-native";
import { PALETTES } from "@/constants/colors";
import { find, launch, settle, tap, type } from "../support/app";
import { addEntry, addParty, emptyLedger } from "../support/ledger";

jest.mock("expo-haptics", () => ({
  impactAsync: jest.fn(async () => {}),
  ImpactFeedbackStyle: { Light: "light" },
}));
jest.mock("expo-linking", () => ({ openURL: jest.fn() }));

beforeEach(emptyLedger);

test.each([
  ["en", "light", "₹300"],
  ["bn", "dark", "₹৩০০"],
  ["hi", "light", "₹300"],
])("Gave 500 and Got 200 leave 300 due (%s, %s)", async (language, theme, shown) => {
  await addParty();
  await launch({ language, theme });
  await tap("party-row");
  for (const [button, amount] of [
    ["gave", "500"],
    ["got", "200"],
  ]) {
    await tap(button);
    await type("amount", amount);
    await tap("save");
  }
  expect(find("party-balance")).toHaveTextContent(shown);
  expect(find("party-balance")).toHaveStyle({ color: PALETTES[theme].gain });
  expect(screen.getAllByTestId("entry-row")).toHaveLength(2);
});

test("the entry form's first drawing has its party and usual notes, read as the finger landed", async () => {
  await addEntry({ partyId: await addParty({ name: "Ravi" }), direction: "out", amount: 500, note: "Rice" });
  await launch();
  await tap("party-row");
  fireEvent(find("gave"), "touchStart");
  await settle();
  fireEvent.press(find("gave"));
  expect(find("result")).toHaveTextContent(/Ravi: ₹5 due/);
  expect(find("usual-note")).toHaveTextContent("Rice");

  await type("amount", "2");
  await tap("save-and-add");
  expect(find("result")).toHaveTextContent(/Ravi: ₹7 due/);
});

test("first run and Settings switch every language, symbol and theme", async () => {
  await launch({ started: false });
  await tap("language-bn");
  await tap("currency-৳");
  await tap("start");
  expect(find("total-get")).toHaveTextContent("৳০");
  await tap("settings");
  for (const choice of [
    "language-hi",
    "theme-dark",
    "currency-£",
    "language-en",
    "theme-light",
    "theme-dark",
  ]) {
    await tap(choice);
    expect(find(choice)).toBeChecked();
  }
  await tap("back");
  expect(find("total-get")).toHaveTextContent("£0");
  expect(find("total-get")).toHaveStyle({ color: PALETTES.dark.gain });
});

test("a party is filled in from the contact picker, once that is allowed", async () => {
  await launch();
  await tap("add-party");
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false }).mockResolvedValueOnce({ granted: true });
  await tap("party-contacts");
  expect(find("error")).toHaveTextContent(/Allow Contacts/);
  Contact.presentPicker.mockResolvedValueOnce({
    getFullName: async () => "Meena Devi",
    getPhones: async () => [{ number: "+91 98765 43210" }],
  });
  await tap("party-contacts");
  for (const choice of [
    "party-type-supplier",
    "party-opening-advance",
    "party-opening-due",
    "party-type-customer",
  ]) {
    await tap(choice);
  }
  await type("party-opening", "40");
  await tap("save");
  await tap("party-row");
  expect(find("party-standing")).toHaveTextContent("Meena Devi owes you");

  await tap("call");
  expect(openURL).toHaveBeenCalledWith("tel:+919876543210");
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await tap("send-balance");
  await tap("remind-share");
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining("you have ₹40 to pay") });
});

test("the system's pickers set an entry's date and time, and a save gives one light haptic", async () => {
  await addParty();
  await launch();
  await tap("party-row");
  await tap("gave");
  await type("amount", "5");
  for (const [field, picked] of [
    ["entry-time", new Date(2030, 5, 5, 15, 48)],
    ["entry-date", new Date(2020, 1, 29)],
  ]) {
    await tap(field);
    await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, picked));
  }
  await tap("direction-in");
  await tap("direction-out");
  impactAsync.mockClear();
  fireEvent.press(find("save"));
  await tap("save");
  expect(impactAsync.mock.calls).toEqual([["light"]]);

  expect(screen.getByTestId("entry-row")).toHaveTextContent(/29 Feb 2020, 3:48 pm₹5 Gave₹5 due/);

  for (const choice of ["ledger-find", "period-today", "period-dates"]) await tap(choice);
  expect(screen.queryByTestId("entry-row")).toBeNull();
  await tap("ledger-find");
  expect(screen.getByTestId("entry-row")).toBeOnTheScreen();
});
