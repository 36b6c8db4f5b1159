import { useSaving, type Saving } from "@/hooks/forms/useSaving";
import { useReminderPermissions } from "@/hooks/notes/useReminderPermissions";
import { useLocale } from "@/hooks/shell/useLocale";
import { openAppSettings } from "@/lib/device/app-settings";
import { sharePdf } from "@/lib/device/pdf";
import { shareText } from "@/lib/device/share-text";
import { settingChecks, TRIALS } from "@/lib/phone/checks";
import type { CheckName, CheckOutcomes } from "@/lib/phone/outcome";
import { checksInWords } from "@/lib/phone/summary";
import { answerAlarmTrial, startAlarmTrial, type AlarmTrial } from "@/lib/phone/trial-alarm";
import { trialPage } from "@/lib/phone/trial-page";
import { announce } from "@/store/feedback";
import { useAlarmTrial } from "./useAlarmTrial";
import { usePhoneChecks } from "./usePhoneChecks";

export interface CheckPhone extends Omit<Saving, "run"> {
  /** The checks that this platform has. */
  groups: Record<"reminders" | "storage", CheckName[]>;
  outcomes: CheckOutcomes;
  running: boolean;
  alarm: AlarmTrial | undefined;
  runAgain(): void;
  share(): void;
  showPdf(): void;
  allowReminders(): void;
  openSettings(): void;
  startAlarm(): void;
  answerAlarm(noticed: boolean): void;
}

export function useCheckPhone(): CheckPhone {
  const locale = useLocale();
  const { t } = locale;
  const { run, ...saving } = useSaving();
  const { missing, allow } = useReminderPermissions();
  const checks = usePhoneChecks();
  const alarm = useAlarmTrial();

  const { reminders, storage } = settingChecks();
  const groups: CheckPhone["groups"] = {
    reminders: [...reminders.map(({ name }) => name), "alarm"],
    storage: [...TRIALS, ...storage].map(({ name }) => name),
  };
  const names = Object.values(groups).flat();
  const outcomes = { ...checks.outcomes, alarm: alarm?.outcome };

  async function share(): Promise<void> {
    if ((await shareText(checksInWords(locale, names, outcomes))) === "copied")
      announce({ message: t("phone.copied") });
  }

  async function showPdf(): Promise<void> {
    const delivery = await sharePdf(await trialPage(locale));
    if (delivery !== "asked") announce({ message: t(`reports.saved.${delivery}`) });
  }

  return {
    ...saving,
    groups,
    outcomes,
    running: names.some((name) => !outcomes[name]),
    alarm,
    runAgain: checks.runAgain,
    share: () => run(share),
    showPdf: () => run(showPdf),
    allowReminders: () => missing[0] && allow(missing[0]),
    openSettings: () => run(openAppSettings),
    startAlarm: () => run(startAlarmTrial),
    answerAlarm: (noticed) => run(() => answerAlarmTrial(noticed)),
  };
}
