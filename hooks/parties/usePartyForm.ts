import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type Control } from "react-hook-form";
import { useDraft } from "@/hooks/forms/useDraft";
import { useLeaveGuard } from "@/hooks/forms/useLeaveGuard";
import { useSaving } from "@/hooks/forms/useSaving";
import { useStack, type StackRoutes } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { markRecords, putRecords, undoBatch } from "@/lib/db/changes";
import { read } from "@/lib/db/core";
import { liveParty, PARTY_KEEPER, type PartyAccount } from "@/lib/db/parties";
import { pickContact } from "@/lib/device/contacts";
import { newId } from "@/lib/device/ids";
import { balanceInWords, resultInWords } from "@/lib/i18n/balance-words";
import { balanceAfter } from "@/lib/ledger/balance";
import { typedAmount } from "@/lib/ledger/money";
import type { PartyType } from "@/lib/ledger/types";
import { revealParty, useDashboardView } from "@/store/dashboard";
import { ask, offerUndo } from "@/store/feedback";
import { waitIfSlow } from "@/store/task";
import { partyForm, type PartyDetails, type PartyInput } from "./party-input";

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
  remove(): void;
}

export function usePartyForm(stored: PartyAccount | undefined, params: StackRoutes["PartyForm"]): PartyForm {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useStack();
  const [id] = useState(() => stored?.id ?? params.draft?.id ?? newId());
  const start = stored ?? { ...params, openingBalance: 0 };
  const form = useForm<PartyInput, unknown, PartyDetails>({
    resolver: zodResolver(partyForm(locale.currencySymbol)),
    defaultValues: {
      type: start.type ?? "customer",
      name: start.name ?? "",
      phone: start.phone ?? "",
      opening: start.openingBalance === 0 ? "" : typedAmount(start.openingBalance, locale.language),
      creditLimit: stored?.creditLimit == null ? "" : typedAmount(stored.creditLimit, locale.language),
      language: stored?.language ?? null,
      openingSide: start.openingBalance < 0 ? "advance" : "due",
    },
  });
  const unsaved = form.formState.isDirty || params.draft !== undefined;
  const { finish, discard } = useDraft(
    form,
    { form: "party", id, isEdit: stored !== undefined },
    { unsaved, resumed: params.draft?.values },
  );
  const leave = useLeaveGuard(unsaved, discard);
  const { run, busy, failure } = useSaving();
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

  async function save(fields: PartyDetails): Promise<void> {
    if (!(await typeAgreed(fields))) return;
    await finish((batch) => putRecords(batch, PARTY_KEEPER, [{ ...fields, id }]));
    if (params.forEntry) return leave(() => handToEntry(id));
    // The Dashboard's search may have found it by what has just changed.
    const renamed =
      useDashboardView.getState().search !== "" &&
      (stored?.name !== fields.name || stored.phone !== fields.phone);
    if (stored?.type !== fields.type || renamed) revealParty(fields.type, id);
    return leave();
  }

  async function remove(): Promise<void> {
    const party = await read((sql) => liveParty(sql, id));
    const { name, entryCount: count } = party;
    const agreed = await ask({
      title: t("parties.remove.title", { name }),
      message: [
        t("parties.remove.balance", { balance: balanceInWords(locale, party.balance) }),
        count === 0 ? t("parties.remove.noEntries") : t("parties.remove.message", { count }),
      ].join(" "),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (!agreed) return;
    const done = await waitIfSlow(
      "parties.remove.working",
      finish((batch) => markRecords(batch, PARTY_KEEPER, "deleted", [id])),
    );
    await leave(() => navigation.popToTop());
    offerUndo(t("parties.remove.done", { name }), () =>
      waitIfSlow("parties.remove.working", undoBatch(done)),
    );
  }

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
    remove: () => run(remove),
  };
}
