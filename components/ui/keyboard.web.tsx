import { useWindowDimensions } from "react-native";

// A browser makes room for its keyboard itself, by shortening the window.
export { Fragment as AboveKeyboard, Fragment as KeyboardProvider } from "react";

const SHORTEST_PHONE = 520;

export function useKeyboardOpen(): boolean {
  return useWindowDimensions().height < SHORTEST_PHONE;
}
