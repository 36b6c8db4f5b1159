import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { AmountField } from "@/components/entries/AmountField";
import {
  Choice,
  FormChoice,
  FormField,
  IconButton,
  OUTLOOK_LOOKS,
  SaveButtons,
  Sheet,
} from "@/components/ui";
import { MAX_LENGTH } from "@/constants/limits";
import { usePartyForm } from "@/hooks/parties/usePartyForm";
import type { StackRoutes } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import type { PartyAccount } from "@/lib/db/parties";
import { PARTY_TYPES } from "@/lib/ledger/types";
import { DuplicateWarning } from "./DuplicateWarning";
import { PartyExtras } from "./PartyExtras";

interface PartySheetProps {
  stored: PartyAccount | undefined;
  params: StackRoutes["PartyForm"];
}

export function PartySheet({ stored, params }: PartySheetProps): ReactElement {
  const { t } = useLocale();
  const form = usePartyForm(stored, params);
  const { control, fillFromContacts } = form;
  const [type, name, phone] = useWatch({ control, name: ["type", "name", "phone"] });
  return (
    <Sheet
      title={t(stored ? "parties.edit" : `parties.add.${type}`)}
      subtitle={form.lastSaved && t("entries.done.inBook", { written: form.lastSaved })}
      failure={form.failure}
      footer={
        <SaveButtons
          busy={form.busy}
          onSave={form.save}
          onDelete={stored && form.remove}
          onSaveAndAdd={params.forEntry ? undefined : form.saveAndAdd}
        />
      }
    >
      <Choice
        value={type}
        onChange={form.setType}
        label={t("parties.typeLabel")}
        options={PARTY_TYPES.map((value) => ({
          value,
          label: t(`parties.type.${value}`),
          testID: `party-type-${value}`,
        }))}
      />
      <FormField
        control={control}
        name="name"
        label={t("parties.name")}
        limit={MAX_LENGTH.partyName}
        autoFocus={!stored}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        beside={
          fillFromContacts && (
            <IconButton
              icon="contacts"
              label={t("parties.fromContacts")}
              onPress={fillFromContacts}
              testID="party-contacts"
            />
          )
        }
        testID="party-name"
      />
      <FormField
        control={control}
        name="phone"
        label={t("parties.phone")}
        inputMode="tel"
        autoComplete="off"
        testID="party-phone"
      />
      <DuplicateWarning
        name={name}
        phone={phone}
        exceptId={form.id}
        onOpen={form.switchTo}
        onMerge={stored && form.mergeInto}
      />
      <AmountField
        control={control}
        name="opening"
        label={t("parties.opening")}
        onSubmit={form.save}
        testID="party-opening"
      />
      <FormChoice
        control={control}
        name="openingSide"
        label={t("parties.opening")}
        options={(["due", "advance"] as const).map((value) => ({
          value,
          label: t(`parties.openingSide.${type}.${value}`),
          testID: `party-opening-${value}`,
          ...OUTLOOK_LOOKS[(value === "due") === (type === "customer") ? "get" : "pay"],
        }))}
      />
      <PartyExtras form={form} stored={stored} />
    </Sheet>
  );
}
