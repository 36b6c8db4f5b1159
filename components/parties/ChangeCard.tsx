import type { ReactElement } from "react";
import { Card, Disc, Text, View, type Glyph, type Tone } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import type { HistoryLine } from "@/lib/db/changes";
import type { EntryAmendment } from "@/lib/db/entries";
import type { LedgerAmendment } from "@/lib/db/parties";
import { differencesOf, entryInWords } from "@/lib/i18n/history-words";

type Happening = HistoryLine["deed"] | "movedIn" | "movedOut";

const LOOKS: Record<Happening, { icon: Glyph; tone: Tone }> = {
  edited: { icon: "edit", tone: "brand" },
  deleted: { icon: "delete-outline", tone: "loss" },
  restored: { icon: "undo", tone: "gain" },
  movedIn: { icon: "login", tone: "warn" },
  movedOut: { icon: "logout", tone: "warn" },
};

function happeningOf({ deed, earlier }: EntryAmendment, partyId: string): Happening {
  if (!("partyId" in earlier)) return deed;
  return earlier.partyId === partyId ? "movedOut" : "movedIn";
}

/** One change, as seen from a party's ledger. */
export function ChangeCard({ change, partyId }: { change: LedgerAmendment; partyId: string }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const ofEntry = change.list === "entries";
  const happening = ofEntry ? happeningOf(change, partyId) : change.deed;
  return (
    <Card className="mt-3 flex-row gap-3 py-3" testID="change-row">
      <Disc {...LOOKS[happening]} />
      <View className="flex-1">
        <Text weight="semibold">
          {t(ofEntry ? `history.entry.${happening}` : `history.party.${change.deed}`)}
        </Text>
        <Text size="caption" tone="muted">
          {locale.dayAndTime(change.changedAt)}
        </Text>
        {differencesOf(locale, change).map(({ field, ...words }) => (
          <Text key={field} size="small">
            {t("history.difference", words)}
          </Text>
        ))}
        {ofEntry && (
          <Text size="small" tone={change.deed === "edited" ? "muted" : "ink"} numberOfLines={3}>
            {entryInWords(locale, { ...change.became, partyName: null })}
          </Text>
        )}
      </View>
    </Card>
  );
}
