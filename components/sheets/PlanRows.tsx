import type { ReactElement } from "react";
import { DIRECTION_LOOKS, Icon, Money, OUTLOOK_LOOKS, Text, Touchable, View } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { outlookOf, standingOf } from "@/lib/ledger/balance";
import { NEW_PARTY } from "@/lib/sheets/layout/roles";
import type { Plan } from "@/lib/sheets/plan/plan";
import type { LeftOut } from "@/lib/sheets/read/reading";
import { partyInWords, placeInWords, whyInWords, type Changeable } from "./import-words";
import { RowGroup } from "./RowGroup";

interface PlanProps {
  plan: Plan;
  onChange(changing: Changeable): void;
}

function PartyRow({
  party,
  onChange,
}: Pick<PlanProps, "onChange"> & { party: Plan["parties"][number] }): ReactElement {
  const locale = useLocale();
  const { t, digits } = locale;
  const { key, read, known, offers, balance } = party;
  const type = known?.type ?? party.type;
  const [offer] = offers;
  const Row = offer ? Touchable : View;

  function change(): void {
    const joins = offers.map((one) => ({
      value: one.id,
      label: t("sheets.party.same", { party: partyInWords(locale, one) }),
    }));
    const options = [...joins, { value: NEW_PARTY, label: t("sheets.answer.new") }];
    onChange({
      key,
      title: t("sheets.party.ask", { name: read.name }),
      chosen: known?.id ?? NEW_PARTY,
      options,
    });
  }

  return (
    <Row className="flex-row items-center gap-2 py-2" onPress={offer && change} testID="import-party">
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {known?.name ?? read.name}
        </Text>
        <Text size="caption" tone="muted">
          {[
            t(known ? "sheets.party.known" : "sheets.party.fresh"),
            t(`parties.type.${type}`),
            digits(read.phone),
          ]
            .filter(Boolean)
            .join(" · ")}
        </Text>
        {offer && !known && (
          <Text size="caption" tone="warn">
            {t("sheets.party.offer", { name: offer.name })}
          </Text>
        )}
      </View>
      <View className="max-w-[50%] items-end">
        <Money amount={Math.abs(balance)} tone={OUTLOOK_LOOKS[outlookOf(type, balance)].tone} />
        <Text size="caption" tone="muted">
          {t(`parties.standing.${standingOf(balance)}`)}
        </Text>
      </View>
      {offer && <Icon name="chevron-right" />}
    </Row>
  );
}

function EntryRow({ entry }: { entry: Plan["entries"][number] }): ReactElement {
  const { t, day } = useLocale();
  const { party, direction, amount, mode, occurredAt, note } = entry;
  const movement = t(`entries.${party ? "party" : mode === "online" ? "online" : "cash"}.${direction}`);
  return (
    <View className="flex-row items-center gap-2 py-2" testID="import-entry">
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {party ? (party.known ?? party.read).name : note || movement}
        </Text>
        <Text size="caption" tone="muted" numberOfLines={2}>
          {[day(occurredAt), party && note].filter(Boolean).join(" · ")}
        </Text>
      </View>
      <View className="max-w-[50%] items-end">
        <Money amount={amount} tone={DIRECTION_LOOKS[direction].tone} />
        <Text size="caption" tone="muted">
          {party ? `${movement} · ${t(`entries.mode.${mode}`)}` : movement}
        </Text>
      </View>
    </View>
  );
}

/** What will be added, as it will appear, and what will not. Whatever needs a look comes first. */
export function PlanRows({ plan, onChange }: PlanProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { parties, entries, leftOut, faultCount } = plan;
  const partyRow = (party: Plan["parties"][number]): ReactElement => (
    <PartyRow party={party} onChange={onChange} />
  );
  const leftOutRow = (row: LeftOut): ReactElement => (
    <View className="py-2" testID="import-left-out">
      <Text size="small">{`${placeInWords(locale, plan, row)}: ${whyInWords(locale, row)}`}</Text>
      <Text size="caption" tone="muted" numberOfLines={2}>
        {row.text}
      </Text>
    </View>
  );
  return (
    <>
      <RowGroup
        title={t("sheets.group.faults")}
        rows={leftOut.slice(0, faultCount)}
        renderRow={leftOutRow}
        first={20}
        testID="import-faults"
      />
      <RowGroup
        title={t("sheets.group.similar")}
        rows={parties.filter(({ known, offers }) => !known && offers.length > 0)}
        renderRow={partyRow}
        testID="import-similar"
      />
      <RowGroup
        title={t("sheets.group.entries")}
        rows={entries}
        renderRow={(entry) => <EntryRow entry={entry} />}
        testID="import-entries"
      />
      <RowGroup
        title={t("sheets.group.fresh")}
        rows={parties.filter(({ known, offers }) => !known && offers.length === 0)}
        renderRow={partyRow}
        testID="import-new"
      />
      <RowGroup
        title={t("sheets.group.known")}
        rows={parties.filter(({ known }) => known)}
        renderRow={partyRow}
        testID="import-known"
      />
      <RowGroup
        title={t("sheets.group.passed")}
        rows={leftOut.slice(faultCount)}
        renderRow={leftOutRow}
        testID="import-passed"
      />
    </>
  );
}
