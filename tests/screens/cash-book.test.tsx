import { screen, waitFor } from "@testing-library/react-native";
import { PALETTES } from "@/constants/colors";
import { NAMED_PERIODS } from "@/lib/ledger/periods";
import { useCalendar } from "@/store/calendar";
import { find, launch, tap, type } from "../support/app";
import { addEntry, addParty, emptyLedger } from "../support/ledger";

const rows = () => screen.queryAllByTestId("entry-row");

beforeEach(async () => {
  await emptyLedger();
  const { from } = useCalendar.getState().todaySpan;
  const lastYear = useCalendar.getState().spanOf({ unit: "year", offset: -1 }).from;
  await addEntry({ partyId: await addParty(), amount: 50_000, occurredAt: from, note: "rice" });
  await addEntry({ direction: "in", amount: 20_000, occurredAt: from + 1 });
  await addEntry({ amount: 1000, occurredAt: lastYear, note: "Tea" });
});

test.each([
  ["en", "light", "−₹300"],
  ["bn", "dark", "−₹৩০০"],
  ["hi", "light", "−₹300"],
])("every range and filter can be switched on and off (%s, %s)", async (language, theme, net) => {
  await launch({ language, theme });
  await tap("tab-cash-book");
  expect(find("today-net")).toHaveTextContent(net);
  expect(find("range-out")).toHaveStyle({ color: PALETTES[theme].loss });

  const counts = { today: 2, yesterday: 0, week: 2, month: 2, "last-month": 0, year: 2, all: 3 };
  for (const name of Object.keys(NAMED_PERIODS)) {
    await tap(`period-${name}`);
    expect(rows()).toHaveLength(counts[name]);
  }
  await tap("entry-filters");
  for (const [filter, count] of Object.entries({
    in: 1,
    out: 2,
    "with-party": 1,
    "without-party": 2,
    online: 0,
  })) {
    await tap(`only-${filter}`);
    expect(rows()).toHaveLength(count);
    await tap(`only-${filter}`);
    expect(rows()).toHaveLength(3);
  }
  await tap("period-dates");
  expect(find("range-net")).toHaveTextContent(net);
});

test("a search reaches the whole book, and its totals follow a save", async () => {
  await launch();
  await tap("tab-cash-book");
  await type("entry-search", "tea");
  await waitFor(() => expect(find("match-out")).toHaveTextContent("₹10"), { timeout: 15_000 });

  await tap("cash-out");
  await type("amount", "15");
  await type("note", "tea");
  await tap("save");
  expect(find("match-out")).toHaveTextContent("₹25");
  expect(find("match-count")).toHaveTextContent("2 matches");
  expect(screen.queryByTestId("show-saved")).toBeNull();
});
