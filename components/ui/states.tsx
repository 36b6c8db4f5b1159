import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import type { Answer } from "@/hooks/query/useReading";
import { useLocale } from "@/hooks/shell/useLocale";
import { describeFailure } from "@/lib/i18n/translator";
import { Button } from "./button";
import { Disc } from "./disc";
import { DetailButton } from "./failure";
import type { Glyph } from "./icon";
import { View } from "./primitives";
import { Text } from "./text";

/** On a shorter screen the picture would push the buttons out of reach. */
const ROOM_FOR_PICTURE = 700;

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  hint?: string;
  /** Marks the hint as a refusal's text. */
  failed?: boolean;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, failed = false, children }: EmptyStateProps): ReactElement {
  const hasRoom = useWindowDimensions().height >= ROOM_FOR_PICTURE;
  return (
    <View className={`items-center gap-2 px-6 ${hasRoom ? "py-8" : "py-2"}`}>
      {" "}
      {hasRoom && <Disc large icon={icon} tone={failed ? "loss" : "muted"} />}
      <Text weight="semibold" className="text-center">
        {title}
      </Text>
      {hint !== undefined && (
        <Text size="small" tone="muted" className="text-center" testID={failed ? "error" : undefined}>
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
}

/** What stands in for a query's data: a skeleton while it is read, or its failure with a retry. */
export function Awaiting({ query }: { query: Pick<Answer<unknown>, "failure" | "retry"> }): ReactElement {
  const { t } = useLocale();
  if (query.failure !== undefined) {
    return (
      <EmptyState
        failed
        icon="error-outline"
        title={t("common.loadFailed")}
        hint={describeFailure(t, query.failure)}
      >
        <Button variant="tinted" label={t("common.retry")} onPress={query.retry} />
        <DetailButton failure={query.failure} />
      </EmptyState>
    );
  }
  return (
    <View role="progressbar" aria-label={t("common.loading")} className="gap-3 p-4">
      <View className="h-28 rounded-2xl bg-well" />
      <View className="h-16 rounded-2xl bg-well" />
      <View className="h-16 rounded-2xl bg-well" />
    </View>
  );
}
