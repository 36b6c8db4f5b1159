import { screen } from "@testing-library/react-native";
import { find, launch, tap, type, visit } from "../support/app";
import { account, addParty, emptyLedger } from "../support/ledger";

const warned = () => screen.findByTestId("duplicate-party", {}, { timeout: 30_000 });

test("a namesake can be merged into from an existing party's form, and not from a new one's", async () => {
  await emptyLedger();
  const ravi = await addParty({ openingBalance: 30_000 });
  const partyId = await addParty({ name: "Corner shop", openingBalance: 20_000 });
  await launch();
  await visit("PartyForm", { name: "Ravi Stores" });
  await warned();
  expect(screen.queryByTestId("merge-duplicate")).toBeNull();
  await tap("back");

  await visit("PartyForm", { partyId });
  await type("party-name", "Ravi Stores");
  await warned();
  await tap("merge-duplicate");
  expect(screen.getByText("Merge Corner shop into Ravi Stores?")).toBeOnTheScreen();
  await tap("confirm");
  expect((await account(ravi)).balance).toBe(50_000);
  expect(screen.getAllByTestId("party-row")).toHaveLength(1);
  expect(find("total-get")).toHaveTextContent("₹500");
});
