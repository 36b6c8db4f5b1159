import { items } from "expo-secure-store";
import { act, render, screen } from "@testing-library/react-native";
import { createElement } from "react";
import { App } from "@/app/App";
import { queryClient } from "@/hooks/query/client";
import { newLock } from "@/lib/lock/stored-lock";
import { replaceLock, useLock } from "@/store/lock";
import { useSettings } from "@/store/settings";
import { launch, settle, tap, type } from "../support/app";

export const CODE = "0417 9926 3058";

beforeEach(() => {
  items.clear();
  useLock.setState({ holder: "owner", lock: null, leftAt: null });
});

export async function launchWithLock(choices = {}) {
  await launch();
  await act(async () => replaceLock({ ...(await newLock("2468", CODE, null)), ...choices }));
}

/** As after a kill: only the database and the keystore are left. */
export async function restart() {
  screen.unmount();
  useLock.setState(useLock.getInitialState());
  useSettings.setState(useSettings.getInitialState());
  queryClient.clear();
  render(createElement(App));
  await settle();
}

export async function enter(secret, field = "lock-pin") {
  await type(field, secret);
  await tap("unlock");
}

export const isLocked = () => screen.queryByTestId("lock") !== null;

/** Every text, label and typed value that is rendered, in view or not. */
export const rendered = (...props) =>
  screen.UNSAFE_root.findAll(({ type }) => typeof type === "string")
    .flatMap((view) =>
      ["children", "accessibilityLabel", "aria-label", ...props].flatMap((name) => view.props[name]),
    )
    .map((part) => (typeof part === "string" ? part : (part?.html ?? "")))
    .join("\n");
