import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { AmountField } from "@/components/entries/AmountField";
import { LanguageChoice } from "@/components/settings/LanguageChoice";
import { Labelled } from "@/components/ui";
import type { PartyForm } from "@/hooks/parties/usePartyForm";
import { useLocale } from "@/hooks/shell/useLocale";

/** What most parties go without. */
export function PartyExtras({ form }: { form: PartyForm }): ReactElement {
  const { t, language } = useLocale();
  const { value, onChange } = useController({ control: form.control, name: "language" }).field;
  return (
    <>
      <AmountField
        control={form.control}
        name="creditLimit"
        label={t("parties.creditLimit")}
        placeholder={t("parties.noLimit")}
        onSubmit={form.save}
        testID="party-limit"
      />
      <Labelled label={t("parties.language")}>
        <LanguageChoice small value={value ?? language} onChange={onChange} testID="party-language" />
      </Labelled>
    </>
  );
}
