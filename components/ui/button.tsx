import { cva } from "class-variance-authority";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { usePalette } from "@/hooks/shell/usePalette";
import { classes } from "./classes";
import { Icon, type Glyph } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

const look = cva("flex-row items-center justify-center gap-2 rounded-xl px-4 py-2", {
  variants: {
    variant: {
      primary: "bg-fill",
      gain: "bg-gain-fill",
      loss: "bg-loss-fill",
      tinted: "bg-brand-tint",
      plain: "bg-transparent",
      danger: "bg-loss-tint",
    },
    disabled: { true: "opacity-50", false: "opacity-100" },
  },
});

const LABEL_TONES = {
  primary: "on-fill",
  gain: "on-fill",
  loss: "on-fill",
  tinted: "brand",
  plain: "brand",
  danger: "loss",
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  onAim?(): void;
  variant?: keyof typeof LABEL_TONES;
  icon?: Glyph;
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
  testID?: string;
}

export function Button({
  label,
  variant = "primary",
  icon,
  small = false,
  busy = false,
  disabled = false,
  className,
  ...props
}: ButtonProps): ReactElement {
  const tone = LABEL_TONES[variant];
  const palette = usePalette();
  return (
    <Touchable
      className={classes(look({ variant, disabled }), className)}
      disabled={disabled || busy}
      aria-busy={busy}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={palette[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Text tone={tone} size={small ? "small" : "body"} weight="semibold" className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
