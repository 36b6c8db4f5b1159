import type { ReactElement } from "react";
import { CheckActions } from "@/components/phone/CheckActions";
import { CheckRow } from "@/components/phone/CheckRow";
import { CheckTally } from "@/components/phone/CheckTally";
import { RingingHelp } from "@/components/phone/RingingHelp";
import { Button, MenuGroup, Page, Scroller } from "@/components/ui";
import { useCheckPhone } from "@/hooks/phone/useCheckPhone";
import { useLocale } from "@/hooks/shell/useLocale";

export function CheckPhoneScreen(): ReactElement {
  const { t } = useLocale();
  const check = useCheckPhone();
  const { groups, outcomes, running, busy } = check;
  return (
    <Page
      kind="page"
      title={t("phone.title")}
      failure={check.failure}
      footer={
        <>
          <Button
            variant="tinted"
            className="flex-1 px-2"
            label={t("phone.again")}
            disabled={running || busy}
            onPress={check.runAgain}
            testID="check-again"
          />
          <Button
            className="flex-1 px-2"
            label={t("phone.share")}
            disabled={running || busy}
            onPress={check.share}
            testID="share-result"
          />
        </>
      }
    >
      <Scroller>
        <CheckTally outcomes={outcomes} running={running} />
        {(["reminders", "storage"] as const).map((group) => (
          <MenuGroup key={group} title={t(`phone.groups.${group}`)}>
            {groups[group].map((name) => (
              <CheckRow key={name} name={name} outcome={outcomes[name]}>
                <CheckActions name={name} check={check} />
              </CheckRow>
            ))}
          </MenuGroup>
        ))}
        <RingingHelp onOpenSettings={check.openSettings} />
      </Scroller>
    </Page>
  );
}
