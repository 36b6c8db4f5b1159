import type { ReactElement } from "react";
import { Banner } from "@/components/ui";
import { useDraftOffers } from "@/hooks/dashboard/useDraftOffers";
import { useLocale } from "@/hooks/shell/useLocale";

export function DraftOffers(): ReactElement[] {
  const { t } = useLocale();
  return useDraftOffers().map(({ id, title, gist, resume, discard }) => (
    <Banner
      key={id}
      title={title}
      detail={gist}
      actions={[{ label: t("common.draft.resume"), onPress: resume, testID: "draft-resume" }]}
      close={{ label: t("common.draft.discard"), onPress: discard, testID: "draft-discard" }}
      testID="draft"
    />
  ));
}
