import { screen } from "@testing-library/react-native";
import { launch, tap, visit } from "../support/app";
import { everyScreen, expectEveryRouteIn } from "../support/screens";

const NEEDS_BACKUP = "RecoverySheet";

test.each([
  ["en", "light"],
  ["bn", "dark"],
  ["hi", "light"],
])("every screen is drawn (%s, %s)", async (language, theme) => {
  const stops = await everyScreen();
  await launch({ started: false, theme });
  for (const step of [`language-${language}`, "start"]) await tap(step);
  for (const [route, testID, params] of stops) {
    await visit(route, params);
    await screen.findAllByTestId(testID, {}, { timeout: 30_000 });
    expect({ route, errors: screen.queryAllByTestId("error").length }).toEqual({
      route,
      errors: Number(route === NEEDS_BACKUP),
    });
    if (route !== "Tabs") await tap("back");
  }

  expectEveryRouteIn(stops);
});
