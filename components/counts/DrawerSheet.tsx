import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { AmountField } from "@/components/entries/AmountField";
import { MomentFields } from "@/components/entries/MomentFields";
import { FormChoice, FormField, Notice, SaveButtons, Sheet } from "@/components/ui";
import { MAX_LENGTH } from "@/constants/limits";
import { useExpectedCash } from "@/hooks/counts/useDrawer";
import { useDrawerForm, type DrawerForm } from "@/hooks/counts/useDrawerForm";
import type { StackRoutes } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import type { DrawerRecord } from "@/lib/db/counts";
import { readAmount } from "@/lib/ledger/amount";
import { Refusal } from "@/lib/ledger/refusal";
import { BanknoteFields } from "./BanknoteFields";
import { countInWords, countTone } from "./count-words";

/** What the book says that the drawer held at the chosen time, and how the count compares. */
function CountResult({
  form,
  stored,
}: {
  form: DrawerForm;
  stored: DrawerRecord | undefined;
}): ReactElement | null {
  const locale = useLocale();
  const { t, money } = locale;
  const [typed, when] = useWatch({ control: form.control, name: ["amount", "when"] });
  const expected = useExpectedCash(when, stored);
  if (expected === undefined) return null;
  if (expected === null) return <Notice tone="muted" message={t("drawer.firstHint")} testID="result" />;
  const counted = readAmount(typed, { ...locale, allowZero: typed.trim() !== "" });
  const book = t("drawer.bookSays", { amount: money(expected) });
  if (counted instanceof Refusal) return <Notice tone="muted" message={book} testID="result" />;
  return (
    <Notice
      tone={countTone(counted, expected)}
      message={`${countInWords(locale, counted, expected)} · ${book}`}
      testID="result"
    />
  );
}

export function DrawerSheet({
  stored,
  params,
}: {
  stored: DrawerRecord | undefined;
  params: StackRoutes["DrawerForm"];
}): ReactElement {
  const { t } = useLocale();
  const form = useDrawerForm(stored, params);
  const { control } = form;
  const isCount = useWatch({ control, name: "kind" }) === "count";
  return (
    <Sheet
      title={t(isCount ? "drawer.countCash" : "drawer.move")}
      failure={form.failure}
      footer={<SaveButtons busy={form.busy} onSave={form.save} onDelete={stored && form.remove} />}
    >
      {!isCount && (
        <FormChoice
          control={control}
          name="kind"
          label={t("entries.direction")}
          options={(["to-bank", "from-bank"] as const).map((value) => ({
            value,
            label: t(`drawer.kind.${value}`),
            testID: value,
          }))}
        />
      )}
      <AmountField
        control={control}
        name="amount"
        label={t(isCount ? "drawer.counted" : "entries.amount")}
        main
        onSubmit={form.save}
        testID="amount"
      />
      {isCount ? (
        <CountResult form={form} stored={stored} />
      ) : (
        <Notice tone="muted" message={t("drawer.moveHint")} />
      )}
      {isCount && <BanknoteFields form={form} />}
      <FormField
        control={control}
        name="note"
        label={t("entries.note")}
        limit={MAX_LENGTH.entryNote}
        multiline
        capped
        testID="note"
      />
      <MomentFields control={control} name="when" />
    </Sheet>
  );
}
