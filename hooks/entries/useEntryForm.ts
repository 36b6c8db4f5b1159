import { zodResolver } from "@hookform/resolvers/zod";
import { useLayoutEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import type { Language } from "@/constants/choices";
import type { DraftOf } from "@/hooks/forms/drafts";
import { useDraft } from "@/hooks/forms/useDraft";
import { useLeaveGuard } from "@/hooks/forms/useLeaveGuard";
import { useSaving } from "@/hooks/forms/useSaving";
import { useParty } from "@/hooks/parties/useParty";
import { refreshAllScreens } from "@/hooks/query/client";
import { useStack, type StackRoutes } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { markRecords, putRecords, undoBatch } from "@/lib/db/changes";
import { valuesOf } from "@/lib/db/core";
import {
  ENTRY_FIELDS,
  ENTRY_KEEPER,
  nextTimeOn,
  type Entry,
  type EntryFields,
  type ListedEntry,
} from "@/lib/db/entries";
import type { PartyAccount } from "@/lib/db/parties";
import { lightTap } from "@/lib/device/haptics";
import { newId } from "@/lib/device/ids";
import { entryInWords } from "@/lib/i18n/history-words";
import { typedAmount } from "@/lib/ledger/money";
import { dayOf } from "@/lib/ledger/periods";
import { announce, ask, offerUndo } from "@/store/feedback";
import { useSavedEntry } from "@/store/saved-entry";
import { absorbSecondTap } from "@/store/taps";
import { entryForm, type EntryControl, type EntryInput } from "./entry-input";

export interface EntryForm {
  control: EntryControl;
  partyId: string | null;
  party: PartyAccount | undefined;
  busy: boolean;
  failure: unknown;
  pickParty(): void;
  clearParty(): void;
  save(): void;
  saveAndAdd(): void;
  repeat(): void;
  /** Asks, and saves the entry as it once was. */
  goBackTo(version: ListedEntry): void;
  remove(): void;
}

function startingInput(
  language: Language,
  stored: Entry | undefined,
  preset: Partial<EntryFields> = {},
): EntryInput {
  const blank = { partyId: null, direction: "out", mode: "cash", occurredAt: Date.now(), note: "" } as const;
  const { amount, ...fields } = stored ? valuesOf(ENTRY_FIELDS, stored) : { ...blank, ...preset };
  return {
    ...fields,
    amount: amount ? typedAmount(amount, language) : "",
    chosen: stored ? "time" : "nothing",
  };
}

/** The sale took place when it was typed, however much later the app is opened again. */
function resumedInput({ values, typedAt }: DraftOf<"entry">): EntryInput {
  return values.chosen === "nothing" ? { ...values, occurredAt: typedAt, chosen: "time" } : values;
}

export function useEntryForm(
  stored: Entry | undefined,
  { preset, draft, pickedPartyId }: StackRoutes["EntryForm"],
): EntryForm {
  const locale = useLocale();
  const { t, money } = locale;
  const navigation = useStack();
  const [id, setId] = useState(() => stored?.id ?? draft?.id ?? newId());
  const [defaultValues] = useState(() => startingInput(locale.language, stored, preset));
  const rules = entryForm(locale.currencySymbol);
  const form = useForm({ defaultValues, resolver: zodResolver(rules) });
  const { dirtyFields, isDirty } = form.formState;
  const partyId = useWatch({ control: form.control, name: "partyId" });
  const party = useParty(partyId, { unhurried: true }) ?? undefined;
  const unsaved = draft?.id === id || (stored ? isDirty : Boolean(dirtyFields.amount || dirtyFields.note));
  const { finish, discard } = useDraft(
    form,
    { form: "entry", id, isEdit: stored !== undefined },
    { unsaved, resumed: draft && resumedInput(draft) },
  );
  const leave = useLeaveGuard(unsaved, discard);
  const { run, busy, failure } = useSaving();

  useLayoutEffect(() => {
    if (pickedPartyId === undefined) return;
    form.setValue("partyId", pickedPartyId, { shouldDirty: true });
    navigation.setParams({ pickedPartyId: undefined });
  }, [pickedPartyId, form, navigation]);

  function submit(then: (entry: EntryFields) => Promise<unknown>): void {
    run(async () => {
      const input = form.getValues();
      const { data: entry } = rules.safeParse(input);
      // handleSubmit shows the causes. It draws every field again, so a sound entry goes without it.
      if (!entry) return form.handleSubmit(() => undefined)();
      await finish(async (batch) => {
        if (input.chosen === "nothing") entry.occurredAt = Date.now();
        if (input.chosen === "day") entry.occurredAt = await nextTimeOn(batch.sql, dayOf(input.occurredAt));
        await putRecords(batch, ENTRY_KEEPER, [{ ...entry, id }]);
      });
      lightTap();
      useSavedEntry.setState({ entry: { ...entry, id, isNew: !stored } });
      await then(entry);
    });
  }

  function startNext({ amount }: EntryFields): Promise<unknown> {
    const chosen = draft?.id === id ? draft.values.chosen : form.getValues("chosen");
    announce({ message: t("entries.saved", { amount: money(amount) }) });
    setId(newId());
    absorbSecondTap();
    form.reset({ ...form.getValues(), amount: "", note: "", chosen }, { keepFieldsRef: true });
    form.setFocus("amount");
    return refreshAllScreens();
  }

  async function goBackTo(version: ListedEntry): Promise<void> {
    const agreed = await ask({
      title: t("history.goBack.ask"),
      message: entryInWords(locale, version),
      confirmLabel: t("history.goBack.confirm"),
    });
    if (!agreed) return;
    const done = await finish((batch) =>
      putRecords(batch, ENTRY_KEEPER, [{ ...valuesOf(ENTRY_FIELDS, version), id }]),
    );
    await leave();
    offerUndo(t("history.goBack.done", { amount: money(version.amount) }), () => undoBatch(done));
  }

  async function remove({ amount }: Entry): Promise<void> {
    const done = await finish((batch) => markRecords(batch, ENTRY_KEEPER, "deleted", [id]));
    await leave();
    offerUndo(t("entries.deleted", { amount: money(amount) }), () => undoBatch(done));
  }

  return {
    control: form.control,
    partyId,
    party,
    busy,
    failure,
    pickParty: () => navigation.navigate("PartyPicker"),
    clearParty: () => form.setValue("partyId", null, { shouldDirty: true }),
    save: () => submit(() => leave()),
    saveAndAdd: () => submit(startNext),
    repeat: () => stored && navigation.replace("EntryForm", { preset: valuesOf(ENTRY_FIELDS, stored) }),
    goBackTo: (version) => run(() => goBackTo(version)),
    remove: () => stored && run(() => remove(stored)),
  };
}
