import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Disc, Money, OUTLOOK_LOOKS, Pill, Text, Touchable } from "@/components/ui";
import { useDayLabel } from "@/hooks/shell/useDayLabel";
import { useLocale } from "@/hooks/shell/useLocale";
import { useMasking } from "@/hooks/shell/useMasking";
import type { PartyAccount } from "@/lib/db/parties";
import { outlookOf } from "@/lib/ledger/balance";
import { markMatches } from "@/lib/ledger/matching/highlight";

interface PartyCardProps {
  party: PartyAccount;
  /** The folded words of a search, to be marked in the name. */
  words?: string[];
  /** For a list in which no tab says the party's type. */
  showsType?: boolean;
  onChoose(party: PartyAccount): void;
  onAim?(partyId: string): void;
  testID: string;
}

function marked(name: string, words: string[]): ReactNode {
  return markMatches(name, words).map(({ text, matched }, place) =>
    matched ? (
      <Text key={place} weight="semibold" tone="warn" className="bg-warn-tint" testID="match">
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

export function PartyCard({
  party,
  words,
  showsType,
  onChoose,
  onAim,
  testID,
}: PartyCardProps): ReactElement {
  const { t, digits } = useLocale();
  const dayLabel = useDayLabel();
  const { masked } = useMasking();
  const { type, name, phone, balance } = party;
  const look = OUTLOOK_LOOKS[outlookOf(type, balance)];
  const standing = balance > 0 ? type : balance < 0 ? "advance" : "settled";
  // Namesakes are told apart by their phones, and a search by phone shows what it matched.
  const details = [
    showsType && t(`parties.type.${type}`),
    dayLabel(party.lastActivityAt),
    words && phone && digits(phone),
  ];
  return (
    <Touchable
      className="mt-2 flex-row items-center gap-3 rounded-2xl border border-line bg-card p-3"
      onPress={() => onChoose(party)}
      onAim={() => onAim?.(party.id)}
      testID={testID}
    >
      <Disc {...look} />
      {/* The amount takes a line of its own only when it would leave the name too little room. */}
      <View className="flex-1 flex-row flex-wrap justify-end gap-x-2">
        <View className="min-w-[55%] flex-1 gap-0.5">
          <Text weight="semibold">{words ? marked(name, words) : name}</Text>
          <Text size="caption" tone="muted">
            {details.filter(Boolean).join(" · ")}
          </Text>
        </View>
        <View className="max-w-full items-end">
          <Money amount={Math.abs(balance)} masked={masked} tone={look.tone} />
          <Pill label={t(`dashboard.standing.${standing}`)} tone={look.tone} />
        </View>
      </View>
    </Touchable>
  );
}
