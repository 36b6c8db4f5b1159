import type { ReactElement, ReactNode } from "react";
import {
  cardRow,
  Initials,
  Money,
  OUTLOOK_LOOKS,
  Text,
  Touchable,
  View,
  type RowEdges,
} from "@/components/ui";
import { useDayLabel } from "@/hooks/shell/useDayLabel";
import { useLocale } from "@/hooks/shell/useLocale";
import type { PartyAccount } from "@/lib/db/parties";
import { outlookOf } from "@/lib/ledger/balance";
import { daysOld } from "@/lib/ledger/dues";
import { markMatches } from "@/lib/ledger/matching/highlight";
import { useCalendar } from "@/store/calendar";

interface PartyRowProps extends Partial<RowEdges> {
  party: PartyAccount;
  /** The folded words of a search, to be marked in the name. */
  words?: string[];
  /** For a list in which no tab says the party's type. */
  showsType?: boolean;
  /** Namesakes are told apart by it, and a search by phone shows what it matched. */
  showsPhone?: boolean;
  onChoose(party: PartyAccount): void;
  onAim?(partyId: string): void;
  /** Controls at the row's end, for which the initials make room. */
  children?: ReactNode;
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

export function PartyRow({
  party,
  words,
  showsType,
  showsPhone,
  onChoose,
  onAim,
  children,
  testID,
  first = true,
  last = true,
}: PartyRowProps): ReactElement {
  const { t, digits } = useLocale();
  const dayLabel = useDayLabel();
  const today = useCalendar((calendar) => calendar.todaySpan.from);
  const edges = { first, last };
  const { type, name, phone, balance, dueSince, archivedAt } = party;
  const { tone } = OUTLOOK_LOOKS[outlookOf(type, balance)];
  const standing =
    balance > 0 ? type : balance < 0 ? "advance" : archivedAt === null ? "settled" : "archived";
  const days = dueSince === null ? 0 : daysOld(dueSince, today);
  const details = [
    showsType && t(`parties.type.${type}`),
    showsPhone && phone ? digits(phone) : dayLabel(party.lastActivityAt),
    days > 0 && !children && t("collect.days", { count: days }),
  ];

  const row = (
    <Touchable
      className={`flex-wrap justify-end gap-x-3 py-1.5 pl-3 ${children ? "min-w-[55%] flex-1 flex-row items-center pr-1" : `pr-3 ${cardRow(edges)}`}`}
      onPress={() => onChoose(party)}
      onAim={() => onAim?.(party.id)}
      testID={testID}
    >
      {!children && <Initials name={name} />}
      {/* The amount takes a line of its own only when it would leave the name too little room. */}
      <View className="min-w-[45%] flex-1">
        <Text weight="semibold">{words ? marked(name, words) : name}</Text>
        <Text size="caption" tone="muted">
          {details.filter(Boolean).join(" · ")}
        </Text>
      </View>
      <View className="max-w-full items-end">
        <Money amount={Math.abs(balance)} tone={tone} />
        <Text size="caption" tone="muted">
          {t(`dashboard.standing.${standing}`)}
        </Text>
      </View>
    </Touchable>
  );
  return children ? (
    <View className={`flex-wrap justify-end ${cardRow(edges)}`}>
      {row}
      {children}
    </View>
  ) : (
    row
  );
}
