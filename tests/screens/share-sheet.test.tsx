import { act, fireEvent, screen } from "@testing-library/react-native";
import { printToFileAsync } from "expo-print";
import { downloads } from "@/lib/device/downloads";
import { pretendPhone } from "../reports/printer";
import { find, launch, tap, visit } from "../support/app";
import { addEntry, emptyLedger } from "../support/ledger";
import { linger, phone, resetPhone } from "../support/phone-files";
import { setNow } from "../support/reminders";

jest.mock("expo-file-system", () => jest.requireActual("../support/phone-files"));
jest.mock("expo-sharing", () => jest.requireActual("../support/phone-files"));

beforeEach(async () => {
  resetPhone();
  pretendPhone();
  setNow("2027-01-06T10:00:00");
  await emptyLedger();
  await addEntry();
  await launch();
  await visit("ReportPreview", { job: { kind: "history", scope: "cash", period: { unit: "all" } } });
  fireEvent(find("report-preview"), "loadEnd");
});
afterEach(() => Date.now.mockRestore());

test("a second tap while the sheet is coming up opens no other, and sharing again does not print again", async () => {
  const close = linger();
  await tap("report-share");
  setNow("2027-01-06T10:00:05");
  await tap("report-share");
  await act(async () => close());
  expect([phone.shared.length, screen.queryByTestId("error")]).toEqual([1, null]);

  await tap("report-share");
  expect(phone.shared).toHaveLength(2);
  expect(printToFileAsync).toHaveBeenCalledTimes(1);
});

test("a double tap on Save leaves one file in Downloads", async () => {
  for (let taps = 0; taps < 2; taps += 1) await tap("report-save");
  expect(downloads.save).toHaveBeenCalledTimes(1);
});

test("a report whose file the phone has cleared is printed again", async () => {
  await tap("report-save");
  phone.files.clear();
  await tap("report-share");
  expect(phone.shared).toEqual([expect.stringContaining("<!DOCTYPE html>")]);
});
