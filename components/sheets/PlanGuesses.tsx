import type { ReactElement } from "react";
import { Icon, Text, Touchable, View } from "@/components/ui";
import type { Choose } from "@/hooks/sheets/useImport";
import { useLocale } from "@/hooks/shell/useLocale";
import type { Locale } from "@/lib/i18n/locale";
import { ROLES } from "@/lib/sheets/layout/roles";
import type { Plan, SheetView } from "@/lib/sheets/plan/plan";
import { guessInWords, type Changeable } from "./import-words";
import { RowGroup } from "./RowGroup";
import { TickRow } from "./TickRow";

interface PlanGuessesProps {
  plan: Plan;
  choose: Choose;
  onChange(changing: Changeable): void;
}

function layoutInWords({ t, digits }: Locale, { header, columns }: SheetView): Changeable[] {
  const roles = ROLES.map((value) => ({ value, label: t(`sheets.column.${value}`) }));
  const rows = header.among.map(({ row, text }) => ({
    value: String(row),
    label: `${t("sheets.row", { row: digits(String(row)) })}: ${text}`,
  }));
  return [
    ...columns.map(({ key, label, example, role }) => ({
      key,
      title: example ? `${label}: ${example.slice(0, 60)}` : label,
      chosen: role,
      options: roles,
    })),
    {
      key: header.key,
      title: t("sheets.header.ask"),
      chosen: String(header.row),
      options: [...rows, { value: "0", label: t("sheets.header.none") }],
    },
  ];
}

/** Each thing that was guessed or answered. A tap changes it. */
export function PlanGuesses({ plan, choose, onChange }: PlanGuessesProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { sheets, guesses, source } = plan;
  const laidOut =
    source.kind === "contacts" ? [] : sheets.filter(({ chosen, imported }) => chosen && !imported);
  const guessRow = (guess: Changeable): ReactElement => (
    <Touchable
      className="flex-row items-center gap-2 py-2"
      onPress={() => onChange(guess)}
      testID="import-guess"
    >
      <View className="flex-1">
        <Text size="caption" tone="muted" numberOfLines={3}>
          {guess.title}
        </Text>
        <Text numberOfLines={2}>{guess.options.find(({ value }) => value === guess.chosen)?.label}</Text>
      </View>
      <Icon name="edit" />
    </Touchable>
  );
  return (
    <>
      <RowGroup
        title={t("sheets.group.sheets")}
        rows={sheets.length > 1 ? sheets : []}
        renderRow={({ key, name, chosen }) => (
          <TickRow
            label={name}
            ticked={chosen}
            onPress={() => choose(key, chosen ? "no" : "yes")}
            testID="import-tab"
          />
        )}
        first={12}
        testID="import-tabs"
      />
      <RowGroup
        title={t("sheets.group.guesses")}
        rows={guesses.filter(({ open }) => !open).map((guess) => guessInWords(locale, guess))}
        renderRow={guessRow}
        first={12}
        testID="import-guesses"
      />
      {laidOut.map((sheet, place) => (
        <RowGroup
          key={sheet.key}
          title={[t("sheets.group.columns"), sheets.length > 1 && sheet.name].filter(Boolean).join(" · ")}
          rows={layoutInWords(locale, sheet)}
          renderRow={guessRow}
          first={place < 2 ? 16 : 0}
          testID="import-columns"
        />
      ))}
    </>
  );
}
