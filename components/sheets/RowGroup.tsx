import { useState, type ReactElement } from "react";
import { Button, Card, SectionTitle, View } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";

interface RowGroupProps<Row> {
  title: string;
  rows: readonly Row[];
  renderRow(row: Row): ReactElement;
  /** How many show before "Show more". */
  first?: number;
  testID: string;
}

const MORE = 50;

/** A titled card of a list's first rows. It is not there for an empty list. */
export function RowGroup<Row>({
  title,
  rows,
  renderRow,
  first = 5,
  testID,
}: RowGroupProps<Row>): ReactElement | null {
  const { t } = useLocale();
  const [shown, setShown] = useState(first);
  if (rows.length === 0) return null;
  return (
    <View className="gap-2" testID={testID}>
      <SectionTitle title={title} />
      <Card className="p-0">
        {rows.slice(0, shown).map((row, index) => (
          <View key={index} className={`border-line px-4 ${index > 0 ? "border-t" : "border-t-0"}`}>
            {renderRow(row)}
          </View>
        ))}
        {rows.length > shown && (
          <Button
            small
            variant="plain"
            label={t("sheets.showMore", { left: rows.length - shown })}
            onPress={() => setShown(shown + MORE)}
            testID={`${testID}-more`}
          />
        )}
      </Card>
    </View>
  );
}
