import { act, fireEvent, screen } from "@testing-library/react-native";
import { PALETTES } from "@/constants/colors";
import { SEARCH_DEBOUNCE_MS } from "@/constants/limits";
import { revealParty } from "@/store/dashboard";
import { find, launch, settle, tap, type } from "../support/app";
import { addParty, emptyLedger } from "../support/ledger";

beforeEach(async () => {
  await emptyLedger();
  revealParty("customer");
});

const rows = (testID = "party-row") => screen.queryAllByTestId(testID);

async function typeAndPause(testID, text) {
  fireEvent.changeText(find(testID), text);
  await act(() => new Promise((resolve) => setTimeout(resolve, SEARCH_DEBOUNCE_MS + 10)));
  await settle();
}

test.each([
  ["en", "light", "₹300"],
  ["bn", "dark", "₹৩০০"],
  ["hi", "dark", "₹300"],
])("tabs, chips and the eye switch both ways (%s, %s)", async (language, theme, shown) => {
  await addParty({ name: "Ravi", openingBalance: 30000 });
  await addParty({ name: "Anil" });
  await addParty({ name: "Gupta", type: "supplier", openingBalance: 5000 });
  await launch({ language, theme });
  expect(find("total-get")).toHaveStyle({ color: PALETTES[theme].gain });
  for (const [control, name] of [
    ["side-supplier", /Gupta/],
    ["filter-owes-me", /Ravi/],
    ["filter-settled", /Anil/],
    ["filter-i-owe", /Gupta/],
  ]) {
    await tap(control);
    expect(rows()).toHaveLength(1);
    expect(rows()[0]).toHaveTextContent(name);
    expect(find("total-get")).toHaveTextContent(shown);
  }
  await tap("side-customer");
  expect(rows()).toHaveLength(2);
  await tap("privacy");
  expect(screen.queryAllByText(shown)).toHaveLength(0);
  await tap("privacy");
  expect(screen.getAllByText(shown)).toHaveLength(2);
});

test.each([
  [[100000], "You will pay", "₹1,000", null],
  [[100000, -30000], "You will pay", "₹700", "After ₹300 paid to suppliers in advance"],
  [[30000, -30000], "You will pay", "₹0", "After ₹300 paid to suppliers in advance"],
  [[10000, -30000], "Advance to suppliers", "₹200", "After ₹100 that you owe other suppliers"],
  [[-30000], "Advance to suppliers", "₹300", null],
])("supplier balances of %j read as %s %s", async (balances, label, amount, caption) => {
  for (const openingBalance of balances) await addParty({ type: "supplier", openingBalance });
  await addParty({ openingBalance: -900 });
  await launch();
  expect(screen.getByText(label)).toBeTruthy();
  expect(find("total-pay")).toHaveTextContent(amount);
  expect(find("total-get")).toHaveTextContent("₹0");
  expect(screen.queryByTestId("total-pay-caption")?.props.children ?? null).toBe(caption);
});

test("a search sums its matches, and the others are one tap away", async () => {
  await addParty({ name: "Ravi Stores", openingBalance: 30000 });
  await addParty({ name: "Ravi Tailor", openingBalance: -5000 });
  await addParty({ name: "Ravi Mills", type: "supplier", openingBalance: 100 });
  await addParty({ name: "রবি", type: "supplier" });
  await launch();
  await tap("filter-owes-me");
  await typeAndPause("search", "ravi");
  expect(find("search-summary")).toHaveTextContent("1 match · ₹300 due");
  expect(find("match")).toHaveTextContent("Ravi");
  expect(find("matches-filtered-out")).toHaveTextContent(/1 outside this filter/);
  await tap("matches-filtered-out");
  expect(find("search-summary")).toHaveTextContent("2 matches · ₹250 due");

  await tap("similar-toggle");
  expect(rows()).toHaveLength(3);
  expect(screen.getByText("Supplier · Today")).toBeTruthy();
  await tap("similar-toggle");
  expect(rows()).toHaveLength(2);

  await tap("matches-across");
  expect(find("side-supplier")).toBeSelected();
  expect(find("party-row")).toHaveTextContent(/Ravi Mills/);
});

test("a party added from a search stands first, whatever the order and filter", async () => {
  await addParty({ name: "Anil", openingBalance: 100 });
  await launch();
  await tap("sort");
  await tap("order-name");
  await tap("filter-owes-me");
  await typeAndPause("search", "Zoya");
  expect(find("no-match")).toBeTruthy();
  await tap("add-typed");
  await tap("save");
  expect(find("search")).toHaveDisplayValue("");
  expect(rows()).toHaveLength(2);
  expect(rows()[0]).toHaveTextContent(/Zoya/);
});

test("the picker and the party form's warning both find a name in another script", async () => {
  await addParty({ name: "Anil" });
  await addParty({ name: "রহিম", type: "supplier" });
  await launch();
  await tap("party-row");
  await tap("gave");
  await type("amount", "5");
  await tap("entry-party");
  expect(rows("party-choice")).toHaveLength(2);
  await typeAndPause("party-search", "rahim");
  expect(rows("party-choice")).toHaveLength(1);
  await tap("add-typed");
  await tap("duplicate-party");
  expect(find("entry-party")).toHaveTextContent(/রহিম/);
  expect(find("amount")).toHaveDisplayValue("5");
});
