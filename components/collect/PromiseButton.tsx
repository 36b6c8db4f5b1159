import { useState, type ReactElement } from "react";
import { ReminderNotices } from "@/components/notes/ReminderNotices";
import { Button, Labelled, MomentField, Prompt, View } from "@/components/ui";
import { END_OF_TIME } from "@/constants/limits";
import { useLocale } from "@/hooks/shell/useLocale";
import { apply, putRecords } from "@/lib/db/changes";
import { PARTY_KEEPER, type PartyAccount } from "@/lib/db/parties";
import { promiseDays } from "@/lib/ledger/dues";
import { dayOf, unitSpan, type LocalDay } from "@/lib/ledger/periods";
import type { Instant } from "@/lib/ledger/types";
import { deviceAlarms } from "@/lib/reminders/alarms";
import { useCalendar } from "@/store/calendar";
import { announceFailure } from "@/store/feedback";

export function PromiseButton({ party: { id, promisedOn } }: { party: PartyAccount }): ReactElement {
  const { t, dayInYear } = useLocale();
  const { today, todaySpan } = useCalendar();
  const [picked, setPicked] = useState<Instant>();
  const close = (): void => setPicked(undefined);
  const days = promiseDays(today);

  function promise(day: LocalDay | null): void {
    close();
    apply((batch) => putRecords(batch, PARTY_KEEPER, [{ id, promisedOn: day }])).catch(announceFailure);
    if (day !== null) deviceAlarms.askToNotify().catch(announceFailure);
  }

  const isPast = picked !== undefined && !(picked >= todaySpan.from && picked < END_OF_TIME);
  return (
    <>
      <Button
        small
        variant="tinted"
        className="grow px-1"
        label={t("collect.promise.ask")}
        onPress={() =>
          setPicked(unitSpan("day", promisedOn && promisedOn >= today ? promisedOn : days.tomorrow).from)
        }
        testID="will-pay"
      />
      {picked !== undefined && (
        <Prompt
          title={t("collect.promise.ask")}
          onDismiss={close}
          buttons={
            <>
              {promisedOn !== null && (
                <Button
                  variant="plain"
                  label={t("collect.promise.remove")}
                  onPress={() => promise(null)}
                  testID="promise-remove"
                />
              )}
              <Button variant="plain" label={t("common.cancel")} onPress={close} testID="cancel" />
            </>
          }
        >
          {(Object.keys(days) as (keyof typeof days)[]).map((name) => (
            <Button
              key={name}
              variant="tinted"
              label={`${t(`collect.promise.${name}`)} · ${dayInYear(unitSpan("day", days[name]).from)}`}
              onPress={() => promise(days[name])}
              testID={`promise-${name}`}
            />
          ))}
          <Labelled label={t("collect.promise.other")} error={isPast ? t("collect.promise.past") : undefined}>
            <View className="flex-row flex-wrap gap-2">
              <MomentField
                part="date"
                label={t("time.date")}
                value={picked}
                onChange={setPicked}
                testID="promise-date"
              />
              <Button
                label={t("common.save")}
                disabled={isPast}
                onPress={() => promise(dayOf(picked))}
                testID="confirm"
              />
            </View>
          </Labelled>
          {promisedOn !== null && <ReminderNotices />}
        </Prompt>
      )}
    </>
  );
}
