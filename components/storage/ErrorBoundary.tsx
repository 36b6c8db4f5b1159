import { Component, type ReactElement, type ReactNode } from "react";
import { Button } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { saveCopy } from "@/store/saved-copy";
import { Halt } from "./Halt";

function Crashed({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useLocale();
  return (
    <Halt failed icon="error-outline" title={t("storage.crash.title")} hint={t("storage.crash.hint")}>
      <Button label={t("common.retry")} onPress={onRetry} testID="retry" />
      <Button variant="tinted" label={t("storage.save.title")} onPress={saveCopy} testID="save-copy" />
    </Halt>
  );
}

/** A screen that throws leaves a way on, and a way to take the ledger out. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  render(): ReactNode {
    return this.state.crashed ? (
      <Crashed onRetry={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}
