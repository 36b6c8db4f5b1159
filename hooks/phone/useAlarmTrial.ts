import { useEffect, useEffectEvent } from "react";
import { useReading } from "@/hooks/query/useReading";
import { detailOf } from "@/lib/i18n/translator";
import { judged } from "@/lib/phone/outcome";
import { readAlarmTrial, type AlarmTrial } from "@/lib/phone/trial-alarm";

/** The trial alarm as it stands, read each second while it has yet to ring. */
export function useAlarmTrial(): AlarmTrial | undefined {
  const { data, failure, retry } = useReading({
    key: ["alarmTrial"],
    tables: ["settings"],
    load: readAlarmTrial,
  });
  const waiting = data?.secondsLeft !== undefined;
  const readAgain = useEffectEvent(retry);
  useEffect(() => {
    // What was read on an earlier visit has aged with no write to say so.
    readAgain();
    const ticks = waiting ? setInterval(() => readAgain(), 1000) : undefined;
    return () => clearInterval(ticks);
  }, [waiting]);
  return failure === undefined ? data : { outcome: judged("alarm", false, detailOf(failure)) };
}
