import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactElement } from "react";
import type { ColorToken } from "@/constants/colors";
import { usePalette } from "@/hooks/usePalette";

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  tone?: ColorToken;
  size?: number;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, tone = "muted", size = 20 }: IconProps): ReactElement {
  return <MaterialIcons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
