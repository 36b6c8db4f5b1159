import type { ReactElement } from "react";
import { Awaiting, Button, EmptyState, List, Page, SearchField, View } from "@/components/ui";
import { useContactChoice } from "@/hooks/sheets/useContactChoice";
import { useLocale } from "@/hooks/shell/useLocale";
import { TickRow } from "./TickRow";

export function ContactChooser(): ReactElement {
  const { t, digits } = useLocale();
  const { contacts, shown, count, search, setSearch, toggle, failure, next } = useContactChoice();
  return (
    <Page
      kind="page"
      title={t("sheets.contacts.title")}
      subtitle={t("sheets.contacts.chosen", { chosen: count })}
      failure={failure}
      footer={
        <Button
          className="flex-1"
          label={t("sheets.next")}
          disabled={count === 0}
          onPress={next}
          testID="import-next"
        />
      }
    >
      <View className="px-4 py-2">
        <SearchField
          label={t("sheets.contacts.search")}
          search={search}
          onSearch={setSearch}
          testID="contact-search"
        />
      </View>
      {contacts.data ? (
        <List
          rows={shown}
          keyOf={({ id }) => id}
          topKey={search}
          renderRow={({ id, name, phone, ticked }) => (
            <TickRow
              label={name}
              hint={digits(phone)}
              ticked={ticked}
              onPress={() => toggle(id)}
              testID="contact-row"
            />
          )}
          empty={<EmptyState icon="contacts" title={t("sheets.contacts.none")} />}
        />
      ) : (
        <Awaiting query={contacts} />
      )}
    </Page>
  );
}
