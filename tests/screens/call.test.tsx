import { screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { find, launch, tap } from "../support/app";
import { addParty, emptyLedger } from "../support/ledger";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));

beforeEach(emptyLedger);

test("Call asks which of two numbers, and dials only the one chosen", async () => {
  await addParty({ phone: "01712345678 01812345678" });
  await launch({ language: "bn" });
  await tap("party-row");
  await tap("call");
  await tap("call-cancel");
  expect(screen.queryAllByTestId("call-number")).toHaveLength(0);

  await tap("call");
  expect(screen.getAllByTestId("call-number")).toHaveLength(2);
  expect(find("call-number")).toHaveTextContent(/০১৮১২৩৪৫৬৭৮/);
  await tap("call-number");
  expect(jest.mocked(openURL).mock.calls).toEqual([["tel:01812345678"]]);
  expect(screen.queryAllByTestId("call-number")).toHaveLength(0);
});

test("a phone field with no number offers no Call", async () => {
  await addParty({ phone: "ask at the shop" });
  await launch();
  await tap("party-row");
  expect(find("send-balance")).toBeOnTheScreen();
  expect(screen.queryByTestId("call")).toBeNull();
});
