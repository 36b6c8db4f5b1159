// A browser makes room for its keyboard itself.
export { Fragment as AboveKeyboard, Fragment as KeyboardProvider } from "react";
