import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type Control } from "react-hook-form";
import { resumedValues, startingTime } from "@/hooks/forms/chosen-time";
import { useDraft } from "@/hooks/forms/useDraft";
import { useLeaveGuard } from "@/hooks/forms/useLeaveGuard";
import { useSaving, type Saving } from "@/hooks/forms/useSaving";
import type { StackRoutes } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { markRecords, putRecords, undoBatch } from "@/lib/db/changes";
import { DRAWER_KEEPER, type DrawerRecord } from "@/lib/db/counts";
import { settleTime } from "@/lib/db/entries";
import { newId } from "@/lib/device/ids";
import { worthOf } from "@/lib/ledger/banknotes";
import { typedAmount } from "@/lib/ledger/money";
import { dayOf } from "@/lib/ledger/periods";
import { offerUndo } from "@/store/feedback";
import { drawerForm, readBanknotes, type CheckedDrawer, type DrawerInput } from "./drawer-input";

export interface DrawerForm extends Omit<Saving, "run"> {
  control: Control<DrawerInput, unknown, CheckedDrawer>;
  countBanknotes(typed: DrawerInput["banknotes"]): void;
  save(): void;
  remove(): void;
}

export function useDrawerForm(
  stored: DrawerRecord | undefined,
  { draft, kind: wanted }: StackRoutes["DrawerForm"],
): DrawerForm {
  const locale = useLocale();
  const { t, money, digits, language } = locale;
  const [id] = useState(() => stored?.id ?? draft?.id ?? newId());
  const kind = stored?.kind ?? draft?.values.kind ?? wanted ?? "count";
  const [defaultValues] = useState(() => ({
    kind,
    amount: stored ? typedAmount(stored.amount, language) : "",
    note: stored?.note ?? "",
    when: startingTime(stored),
    banknotes: Object.fromEntries(
      (stored?.banknotes ?? []).map(({ value, count }) => [value, digits(String(count))]),
    ),
  }));
  const form = useForm({
    defaultValues,
    resolver: zodResolver(drawerForm(locale.currencySymbol, kind === "count")),
  });
  const unsaved = form.formState.isDirty || draft !== undefined;
  const { finish, discard } = useDraft(
    form,
    { form: "drawer", id, isEdit: stored !== undefined },
    { unsaved, resumed: draft && resumedValues(draft) },
  );
  const leave = useLeaveGuard(unsaved, discard);
  const { run, ...saving } = useSaving();

  async function save({ when, ...fields }: CheckedDrawer): Promise<void> {
    const words = [`${t(`drawer.kind.${fields.kind}`)} ${money(fields.amount)}`];
    const done = await finish(async (batch) => {
      const occurredAt = await settleTime(batch.sql, when);
      if (dayOf(occurredAt) !== dayOf(Date.now())) words.push(locale.day(occurredAt));
      await putRecords(batch, DRAWER_KEEPER, [{ ...fields, id, occurredAt }]);
    });
    await leave();
    if (unsaved) offerUndo(t("entries.done.inBook", { written: words.join(" · ") }), () => undoBatch(done));
  }

  async function remove(): Promise<void> {
    const done = await finish((batch) => markRecords(batch, DRAWER_KEEPER, "deleted", [id]));
    await leave();
    offerUndo(t("notes.remove.done", { title: t(`drawer.kind.${kind}`) }), () => undoBatch(done));
  }

  return {
    ...saving,
    control: form.control,
    countBanknotes(typed) {
      form.setValue("banknotes", typed, { shouldDirty: true });
      form.setValue("amount", typedAmount(worthOf(readBanknotes(typed)), language), { shouldDirty: true });
    },
    save: () => run(form.handleSubmit(save)),
    remove: () => run(remove),
  };
}
