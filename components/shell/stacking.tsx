import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";

export { Fragment as StackedScreen } from "react";

export const STACKING: NativeStackNavigationOptions = {};
