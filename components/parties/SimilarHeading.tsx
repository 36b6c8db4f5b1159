import type { ReactElement } from "react";
import { Icon, Text, Touchable } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";

interface SimilarHeadingProps {
  count: number;
  open: boolean;
  /** Absent when the similar names are all there is to show. */
  onToggle?(): void;
}

export function SimilarHeading({ count, open, onToggle }: SimilarHeadingProps): ReactElement {
  const { t } = useLocale();
  const title = (
    <Text
      role={onToggle ? undefined : "heading"}
      size="small"
      weight="semibold"
      tone={onToggle ? "brand" : "muted"}
      className={`shrink px-1 ${onToggle ? "" : "pt-2"}`}
      testID="similar-heading"
    >
      {t("dashboard.similar", { count })}
    </Text>
  );
  if (!onToggle) return title;
  return (
    <Touchable
      className="flex-row items-center"
      aria-expanded={open}
      onPress={onToggle}
      testID="similar-toggle"
    >
      {title}
      <Icon name={open ? "expand-less" : "expand-more"} tone="brand" />
    </Touchable>
  );
}
