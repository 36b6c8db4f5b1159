import { useEffect, type ReactElement, type ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { dismissToast } from "@/store/feedback";
import { useIsLocked } from "@/store/lock";
import { FailureNotice } from "./failure";
import { Header, type HeaderProps } from "./header";
import { AboveKeyboard, useKeyboardOpen } from "./keyboard";
import { ScrollView, View } from "./primitives";

interface PageProps extends HeaderProps {
  children?: ReactNode;
  /** Buttons that stay at thumb height, in a row. */
  footer?: ReactNode;
  /** Shown just above the footer. */
  failure?: unknown;
}

/** The frame of every screen. Behind the lock it draws nothing, while the screen keeps what was typed. */
export function Page({ children, footer, failure, ...header }: PageProps): ReactElement | null {
  const { bottom } = useSafeAreaInsets();
  const keyboardOpen = useKeyboardOpen();
  if (useIsLocked()) return null;
  const background = header.kind === "sheet" ? "bg-card" : "bg-page";
  const frame = (
    <View
      className={`flex-1 ${background}`}
      style={{ paddingBottom: header.kind === "tab" || keyboardOpen ? 0 : bottom }}
    >
      <Header {...header} />
      <View className="flex-1">{children}</View>
      {(footer !== undefined || failure !== undefined) && (
        <View className="gap-2 border-t border-line bg-card px-4 py-2">
          {failure !== undefined && <FailureNotice failure={failure} />}
          <View className="flex-row gap-3">{footer}</View>
        </View>
      )}
    </View>
  );
  return header.kind === "tab" ? frame : <AboveKeyboard>{frame}</AboveKeyboard>;
}

export function Scroller({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-4">
      {children}
    </ScrollView>
  );
}

/** A form: its fields scroll, and its footer stays above the keyboard. */
export function Sheet({ children, ...page }: Omit<PageProps, "kind">): ReactElement {
  // A toast from the screen before would lie over the fields.
  useEffect(dismissToast, []);
  return (
    <Page kind="sheet" {...page}>
      <Scroller>{children}</Scroller>
    </Page>
  );
}
