import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { readFileSync } from "node:fs";
import { Platform } from "react-native";
import "react-native-css-interop/dist/runtime/components";
import { injectData } from "react-native-css-interop/dist/runtime/native/styles";
import { useKeyboardState } from "react-native-keyboard-controller";
import { App } from "@/app/App";
import { queryClient } from "@/hooks/query/client";
import { queueDrained } from "@/lib/db/core/connection";
import { preferences } from "@/lib/db/settings";
import { dismissToast } from "@/store/feedback";
import { useSettings } from "@/store/settings";

injectData(JSON.parse(readFileSync(`build/${Platform.OS}-styles.json`, "utf8")));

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

/** Renders the whole app with NativeWind's native styles. */
export async function launch(settings = {}) {
  const chosen = { ...preferences.defaults, started: true, currencySymbol: "₹", ...settings };
  await preferences.save(chosen);
  useSettings.setState(chosen);
  dismissToast();
  useKeyboardState.setState({ isVisible: false });
  queryClient.clear();
  render(<App />);
  await settle();
}

/** The last match is the one on the screen in front. */
export const find = (testID) => screen.getAllByTestId(testID).at(-1);

const around = (element) => (element ? [element, ...around(element.parent)] : []);

export const keyboardIsUp = () => useKeyboardState.getState().isVisible;

export const raiseKeyboard = () => act(async () => useKeyboardState.setState({ isVisible: true }));

export const isClearOfKeyboard = (element) =>
  around(element).some(({ type }) => type === "KeyboardAvoidingView");

/** While the keyboard is up, such a scroll view takes a tap for itself, and closes the keyboard. */
const takesFirstTap = ({ type, props }) =>
  type === "RCTScrollView" && !["handled", "always"].includes(props.keyboardShouldPersistTaps);

export async function tap(target) {
  const element = typeof target === "string" ? find(target) : target;
  if (keyboardIsUp() && around(element).some(takesFirstTap)) useKeyboardState.setState({ isVisible: false });
  else fireEvent.press(element);
  await settle();
}

/** The navigation of the stack's first screen. */
export const stack = () =>
  screen.UNSAFE_root.findAll(({ props }) => props.route && props.navigation, { deep: false })[0].props
    .navigation;

/** Opens a screen by its route, whatever leads there. */
export async function visit(route, params) {
  act(() => stack().navigate(route, params));
  await settle();
}

export async function type(testID, text) {
  fireEvent.changeText(find(testID), text);
  await settle();
}
