import { screen } from "@testing-library/react-native";
import { PALETTES } from "@/constants/colors";
import { find, launch, tap, type } from "../support/app";
import { addParty, emptyLedger } from "../support/ledger";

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
