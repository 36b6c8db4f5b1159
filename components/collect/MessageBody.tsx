import { useState, type ReactElement } from "react";
import { LanguageChoice } from "@/components/settings/LanguageChoice";
import { ShopInvite } from "@/components/shop/ShopInvite";
import { Button, Choice, Field, IconButton, Initials, Text, View } from "@/components/ui";
import type { Message } from "@/hooks/collect/message";
import type { Messages } from "@/hooks/collect/useMessages";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { PARTY_FIELDS, type PartyAccount } from "@/lib/db/parties";
import { countryOfShop, internationalNumbers } from "@/lib/messages/numbers";
import { useSettings } from "@/store/settings";

/** For a party with no number that a chat can be opened on. */
function PhoneField({ party, onSave }: { party: PartyAccount; onSave(phone: string): void }): ReactElement {
  const { t } = useLocale();
  const country = countryOfShop(useSettings());
  const [typed, setTyped] = useState(party.phone ?? "");
  const [refused, setRefused] = useState(party.phone !== null);

  function save(): void {
    const phone = PARTY_FIELDS.phone.rule().safeParse(typed).data;
    if (phone && internationalNumbers(phone, country).length > 0) onSave(phone);
    else setRefused(true);
  }

  return (
    <Field
      label={t("collect.addNumber")}
      value={typed}
      onChangeText={setTyped}
      onSubmitEditing={save}
      inputMode="tel"
      error={refused ? t("collect.badNumber") : undefined}
      beside={
        <Button small variant="plain" label={t("common.save")} onPress={save} testID="remind-phone-save" />
      }
      testID="remind-phone"
    />
  );
}

export function MessageBody({
  message: { party, text, numbers, isReminder },
  messages,
}: {
  message: Message;
  messages: Messages;
}): ReactElement {
  const { t, digits, language } = useLocale();
  const navigation = useStack();
  const spoken = party.language ?? language;
  return (
    <>
      <View className="flex-row items-center gap-3">
        <Initials name={party.name} />
        <View className="flex-1">
          <Text weight="semibold">{party.name}</Text>
          <Text size="caption" tone="muted">
            {digits(messages.number ?? party.phone ?? t("collect.noNumber"))}
          </Text>
        </View>
        {isReminder && (
          <IconButton
            icon="edit"
            label={t("collect.words.title")}
            onPress={() => navigation.navigate("ReminderWords", { language: spoken })}
            testID="edit-words"
          />
        )}
      </View>
      <Text selectable className="rounded-2xl bg-well p-4" testID="message-preview">
        {text}
      </Text>
      <LanguageChoice
        small
        value={spoken}
        onChange={(chosen) => messages.changeParty({ language: chosen })}
        testID="party-language"
      />
      {numbers.length > 1 && (
        <Choice
          small
          label={t("history.phone")}
          options={numbers.map((value) => ({ value, label: digits(value), testID: "remind-number" }))}
          value={messages.number ?? ""}
          onChange={messages.setNumber}
        />
      )}
      {numbers.length === 0 && (
        <PhoneField key={party.id} party={party} onSave={(phone) => messages.changeParty({ phone })} />
      )}
      <ShopInvite />
    </>
  );
}
