import type { ReactElement } from "react";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

interface FloatingButtonProps {
  label: string;
  onPress(): void;
  testID?: string;
}

/** It stands in the middle, clear of the amounts. A list beneath it needs `clearsFloatingButton`. */
export function FloatingButton({ label, ...props }: FloatingButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className="absolute bottom-2 self-center size-14 items-center justify-center rounded-full bg-fill shadow-md"
      {...props}
    >
      <Icon name="add" tone="on-fill" size={28} />
    </Touchable>
  );
}
