import type { ReactElement } from "react";
import { useLocale } from "@/hooks/shell/useLocale";
import { describeFailure } from "@/lib/i18n/translator";
import { detailAction } from "@/store/feedback";
import { Button } from "./button";
import { Notice } from "./notice";
import type { Tone } from "./tones";

/** The system's own words are in English, so they wait behind a tap. */
export function DetailButton({ failure }: { failure: unknown }): ReactElement | null {
  const action = detailAction(failure);
  return action ? <Button small variant="plain" {...action} /> : null;
}

export function FailureNotice({ failure, tone = "loss" }: { failure: unknown; tone?: Tone }): ReactElement {
  const { t } = useLocale();
  return (
    <Notice tone={tone} message={describeFailure(t, failure)} testID="error">
      <DetailButton failure={failure} />
    </Notice>
  );
}
