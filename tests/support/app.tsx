import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { readFileSync } from "node:fs";
import "react-native-css-interop/dist/runtime/components";
import { injectData } from "react-native-css-interop/dist/runtime/native/styles";
import { App } from "@/app/App";
import { queryClient } from "@/hooks/query/client";
import { queueDrained } from "@/lib/db/core/connection";
import { preferences } from "@/lib/db/settings";
import { dismissToast } from "@/store/feedback";
import { useSettings } from "@/store/settings";

injectData(JSON.parse(readFileSync("build/android-styles.json", "utf8")));

// The app's own timers, such as a toast's, rightly update it between a test's steps.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Lets the database answer, and the screens draw what it said. */
export async function settle() {
  for (let turn = 0; turn < 3; turn += 1) {
    await act(async () => {
      await queueDrained();
      await new Promise((resolve) => setTimeout(resolve));
    });
  }
}

/** Renders the whole app under the Android preset, with NativeWind's native styles. */
export async function launch(settings = {}) {
  const chosen = { ...preferences.defaults, started: true, currencySymbol: "₹", ...settings };
  await preferences.save(chosen);
  useSettings.setState(chosen);
  dismissToast();
  queryClient.clear();
  render(<App />);
  await settle();
}

/** The last match is the one on the screen in front. */
export const find = (testID) => screen.getAllByTestId(testID).at(-1);

export async function tap(target) {
  fireEvent.press(typeof target === "string" ? find(target) : target);
  await settle();
}

export async function type(testID, text) {
  fireEvent.changeText(find(testID), text);
  await settle();
}
