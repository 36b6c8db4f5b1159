import type { ReactElement } from "react";
import type { ViewProps } from "react-native";
import { classes } from "./classes";
import { View } from "./primitives";

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={classes("rounded-2xl border border-line bg-card p-4", className)} {...props} />;
}
