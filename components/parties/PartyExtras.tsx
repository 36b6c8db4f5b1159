import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { AmountField } from "@/components/entries/AmountField";
import { LanguageChoice } from "@/components/settings/LanguageChoice";
import { Button, Labelled, View } from "@/components/ui";
import type { PartyForm } from "@/hooks/parties/usePartyForm";
import { useLocale } from "@/hooks/shell/useLocale";
import type { PartyAccount } from "@/lib/db/parties";

/** What most parties go without. */
export function PartyExtras({
  form,
  stored,
}: {
  form: PartyForm;
  stored: PartyAccount | undefined;
}): ReactElement {
  const { t, language } = useLocale();
  const { value, onChange } = useController({ control: form.control, name: "language" }).field;
  const [open, setOpen] = useState(stored !== undefined);
  if (!open)
    return (
      <Button
        small
        variant="plain"
        label={t("parties.more")}
        onPress={() => setOpen(true)}
        testID="party-more"
      />
    );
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
      {stored && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            small
            variant="tinted"
            className="grow"
            icon="merge-type"
            label={t("tidy.merge.confirm")}
            onPress={() => form.mergeInto()}
            testID="merge"
          />
          {stored.balance === 0 && (
            <Button
              small
              variant="tinted"
              className="grow"
              icon={stored.archivedAt === null ? "archive" : "unarchive"}
              label={t(stored.archivedAt === null ? "tidy.archive.label" : "tidy.archive.undo")}
              onPress={() => form.setArchived(stored.archivedAt === null)}
              testID="archive"
            />
          )}
        </View>
      )}
    </>
  );
}
