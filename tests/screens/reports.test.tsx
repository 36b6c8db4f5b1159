import { act, fireEvent, screen } from "@testing-library/react-native";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { PALETTES } from "@/constants/colors";
import { downloads } from "@/lib/device/downloads";
import { pretendPhone } from "../reports/printer";
import { addEntries, noon } from "../reports/support";
import { find, launch, settle, tap } from "../support/app";
import { addEntry, addParty, deleteParty, emptyLedger } from "../support/ledger";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const html = () => find("report-preview").props.source.html;
const rowCount = () => html().match(/<td class="date">/g)?.length ?? 0;
const finishLoading = () => fireEvent(find("report-preview"), "loadEnd");

let partyId;
beforeEach(async () => {
  pretendPhone();
  await emptyLedger();
  partyId = await addParty();
  await addEntries([500, 40, 30, 20, 10].map((rupees) => ({ partyId, amount: rupees * 100 })));
});

async function openStatement() {
  await launch();
  await tap("party-row");
  await tap("share");
}

test("check 9: a statement lists 5 rows and the closing balance, and Share opens the share sheet", async () => {
  await launch();
  for (const step of ["tab-reports", "kind-statement", "party-choice", "period-all", "generate"])
    await tap(step);
  expect(rowCount()).toBe(5);
  expect(html()).toContain("₹600 was due from Ravi Stores.");
  expect(find("report-share")).toBeDisabled();
  finishLoading();
  await tap("report-share");
  expect(printToFileAsync.mock.calls.map(([options]) => options.html)).toEqual([html()]);
  expect(decodeURI(shareAsync.mock.lastCall[0])).toMatch(/\/Statement Ravi Stores [\d-]+\.pdf$/);
});

test.each([
  ["en", "light", "₹600"],
  ["bn", "dark", "₹৬০০"],
  ["hi", "dark", "₹600"],
])("the selectors switch both ways, and the totals follow (%s, %s)", async (language, theme, gave) => {
  await launch({ language, theme });
  for (const step of ["tab-reports", "period-all", "report-supplier"]) await tap(step);
  expect(find("report-out")).toHaveTextContent(/^₹[0০]$/);
  for (const step of ["kind-statement", "report-cash"]) await tap(step);
  expect(screen.queryByTestId("kind-statement")).toBeNull();
  expect(find("kind-history")).toBeChecked();
  expect(find("report-net")).toHaveTextContent(`−${gave}`);
  for (const step of ["kind-summary", "report-customer", "kind-history"]) await tap(step);
  expect(find("report-out")).toHaveTextContent(gave);
  expect(find("report-out")).toHaveStyle({ color: PALETTES[theme].loss });
});

test("a statement cannot be made for a party of the other side, or one deleted since", async () => {
  await launch();
  for (const step of ["tab-reports", "kind-statement", "party-choice"]) await tap(step);
  expect(find("report-closing")).toHaveTextContent("₹600 due");
  await tap("report-supplier");
  expect(screen.queryByTestId("generate")).toBeNull();
  await tap("report-customer");
  expect(find("generate")).toBeEnabled();
  await act(() => deleteParty(partyId));
  await settle();
  expect(screen.queryByTestId("generate")).toBeNull();
});

test("the preview runs no scripts and goes to no address", async () => {
  await openStatement();
  const { javaScriptEnabled, onShouldStartLoadWithRequest } = find("report-preview").props;
  expect(javaScriptEnabled).toBe(false);
  expect(onShouldStartLoadWithRequest({ url: "about:blank" })).toBe(true);
  expect(onShouldStartLoadWithRequest({ url: "tel:98765" })).toBe(false);
});

test("the preview follows a write and a change of period", async () => {
  await openStatement();
  finishLoading();
  await act(() => addEntry({ partyId, occurredAt: noon(1, 7) }));
  await settle();
  expect(rowCount()).toBe(6);
  expect(find("report-share")).toBeDisabled();
  await tap("period-today");
  expect(html()).toContain("No transactions in this period.");
});

test("with no app to share to, the owner is told where the file went", async () => {
  downloads.hasShareTarget.mockResolvedValue(false);
  await openStatement();
  finishLoading();
  await tap("report-share");
  expect(screen.getByText("Saved to Downloads")).toBeTruthy();
  expect(shareAsync).not.toHaveBeenCalled();
});

test("a failed save shows its cause, and can be tried again", async () => {
  downloads.save.mockRejectedValueOnce(new Error("No space left"));
  await openStatement();
  finishLoading();
  await tap("report-save");
  expect(find("error")).toHaveTextContent("That did not work. Try again.");
  await tap("details");
  expect(find("question")).toHaveTextContent("No space left");
  await tap("confirm");
  await tap("report-save");
  expect(screen.queryByTestId("error")).toBeNull();
  expect(screen.getByText("Saved to Downloads")).toBeTruthy();
});

test("a preview that the phone ends says so, and can be made again", async () => {
  await openStatement();
  fireEvent(find("report-preview"), "renderProcessGone");
  expect(find("error")).toHaveTextContent(/closed the preview/);
  await tap(screen.getByText("Try again"));
  finishLoading();
  expect(find("report-share")).toBeEnabled();
});

test("a report made again, word for word, waits for its own frame", async () => {
  await openStatement();
  finishLoading();
  await act(() => addEntry());
  await settle();
  expect(find("report-share")).toBeDisabled();
  finishLoading();
  expect(find("report-share")).toBeEnabled();
});
