import type { ReactElement } from "react";
import { Text } from "@/components/ui";
import { useLocale } from "@/hooks/useLocale";
import { netOf } from "@/lib/ledger/flow";
import type { Flow, Minor } from "@/lib/ledger/types";

interface FlowLineProps {
  flow: Flow;
  withNet?: boolean;
  testID?: string;
}

/** "In ₹500 · Out ₹200", at the end of a wrapping row. It breaks only between figures. */
export function FlowLine({ flow, withNet = false, testID }: FlowLineProps): ReactElement {
  const { t, money } = useLocale();
  const figure = (name: "in" | "out" | "net", amount: Minor): string =>
    `${t(`cash.${name}`)}\u00a0${money(amount)}`;
  return (
    <Text size="caption" tone="muted" className="max-w-full" testID={testID}>
      {`${figure("in", flow.totalIn)} · ${figure("out", flow.totalOut)}`}
      {withNet && " · "}
      {withNet && (
        <Text size="caption" weight="semibold">
          {figure("net", netOf(flow))}
        </Text>
      )}
    </Text>
  );
}
