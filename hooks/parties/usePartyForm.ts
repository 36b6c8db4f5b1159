import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent, useState } from "react";
import { useForm, type Control } from "react-hook-form";
import { useDraft } from "@/hooks/forms/useDraft";
import { useLeaveGuard } from "@/hooks/forms/useLeaveGuard";
import { useSaving } from "@/hooks/forms/useSaving";
import { useStack, type StackRoutes } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { putRecords } from "@/lib/db/changes";
import { read } from "@/lib/db/core";
import { liveParty, PARTY_KEEPER, type PartyAccount } from "@/lib/db/parties";
import { pickContact } from "@/lib/device/contacts";
import { newId } from "@/lib/device/ids";
import { resultInWords } from "@/lib/i18n/balance-words";
import { balanceAfter } from "@/lib/ledger/balance";
import type { PartyType } from "@/lib/ledger/types";
import { revealParty, useDashboardView } from "@/store/dashboard";
import { ask } from "@/store/feedback";
import { partyForm, startingParty, type PartyDetails, type PartyInput } from "./party-input";
import { usePartyTidying } from "./usePartyTidying";

export interface PartyForm {
  id: string;
  control: Control<PartyInput, unknown, PartyDetails>;
  busy: boolean;
  failure: unknown;
  setType(type: PartyType): void;
  /** Absent where there is no contact picker. */
  fillFromContacts?(): void;
  /** Goes on with a party that already exists, in place of this one. */
  switchTo(partyId: string): void;
  save(): void;
  /** The name that "Save and add another" last saved. */
  lastSaved: string | undefined;
  saveAndAdd(): void;
  remove(): void;
  setArchived(archived: boolean): void;
  /** With no party, the owner picks one. */
  mergeInto(partyId?: string): void;
}

export function usePartyForm(stored: PartyAccount | undefined, params: StackRoutes["PartyForm"]): PartyForm {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useStack();
  const [id, setId] = useState(() => stored?.id ?? params.draft?.id ?? newId());
  const [lastSaved, setLastSaved] = useState<string>();
  const rules = partyForm(locale.currencySymbol);
  const form = useForm<PartyInput, unknown, PartyDetails>({
    resolver: zodResolver(rules),
    defaultValues: startingParty(locale.language, stored ?? params),
  });
  const unsaved = form.formState.isDirty || params.draft !== undefined;
  const { finish, discard } = useDraft(
    form,
    { form: "party", id, isEdit: stored !== undefined },
    { unsaved, resumed: params.draft?.values },
  );
  const leave = useLeaveGuard(unsaved, discard);
  const { run, busy, failure } = useSaving();
  const tidying = usePartyTidying(id, finish, leave);
  const handToEntry = (pickedPartyId: string): void =>
    navigation.popTo("EntryForm", { pickedPartyId }, { merge: true });

  async function typeAgreed(fields: PartyDetails): Promise<boolean> {
    if (!stored || stored.type === fields.type) return true;
    const party = await read((sql) => liveParty(sql, id));
    if (party.entryCount === 0 && party.balance === 0) return true;
    return ask({
      title: t(`parties.changeType.title.${fields.type}`),
      message: t("parties.changeType.message", {
        result: resultInWords(locale, fields, balanceAfter(fields, party)),
      }),
      confirmLabel: t("parties.changeType.confirm"),
    });
  }

  async function store(fields: PartyDetails): Promise<void> {
    await finish((batch) => putRecords(batch, PARTY_KEEPER, [{ ...fields, id }]));
    // The Dashboard's search may have found it by what has just changed.
    const renamed =
      useDashboardView.getState().search !== "" &&
      (stored?.name !== fields.name || stored.phone !== fields.phone);
    if (!params.forEntry && (stored?.type !== fields.type || renamed)) revealParty(fields.type, id);
  }

  async function save(fields: PartyDetails): Promise<void> {
    if (!(await typeAgreed(fields))) return;
    await store(fields);
    await leave(params.forEntry ? () => handToEntry(id) : undefined);
  }

  async function saveAndAdd(fields: PartyDetails): Promise<void> {
    await store(fields);
    setLastSaved(fields.name);
    setId(newId());
    form.reset(startingParty(locale.language, { type: fields.type }), { keepFieldsRef: true });
    form.setFocus("name");
  }

  const mergePicked = useEffectEvent((partyId: string) => run(() => tidying.mergeInto(partyId)));
  useEffect(() => {
    if (params.pickedPartyId === undefined) return;
    mergePicked(params.pickedPartyId);
    navigation.setParams({ pickedPartyId: undefined });
  }, [params.pickedPartyId, navigation]);

  async function fillFromContacts(): Promise<void> {
    const contact = await pickContact?.();
    for (const field of ["name", "phone"] as const) {
      if (contact?.[field]) form.setValue(field, contact[field], { shouldDirty: true, shouldValidate: true });
    }
  }

  return {
    id,
    control: form.control,
    busy,
    failure,
    setType(type) {
      // Who owes whom stays as it is, so a customer's due becomes a supplier's advance.
      if (stored?.openingBalance && type !== form.getValues("type")) {
        form.setValue("openingSide", form.getValues("openingSide") === "due" ? "advance" : "due");
      }
      form.setValue("type", type, { shouldDirty: true });
    },
    fillFromContacts: pickContact ? () => run(fillFromContacts) : undefined,
    switchTo(partyId) {
      if (stored) return navigation.push("PartyLedger", { partyId });
      discard();
      void leave(() =>
        params.forEntry ? handToEntry(partyId) : navigation.replace("PartyLedger", { partyId }),
      );
    },
    save: () => run(form.handleSubmit(save)),
    lastSaved,
    saveAndAdd: () =>
      run(
        async () =>
          (await form.trigger(undefined, { shouldFocus: true })) && saveAndAdd(rules.parse(form.getValues())),
      ),
    remove: () => run(tidying.remove),
    setArchived: (archived) => run(() => tidying.setArchived(archived)),
    mergeInto: (partyId) =>
      partyId ? run(() => tidying.mergeInto(partyId)) : navigation.navigate("PartyPicker", { toMerge: true }),
  };
}
