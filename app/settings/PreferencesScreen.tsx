import type { ReactElement } from "react";
import { BackupSettings } from "@/components/backup/BackupSettings";
import { PhoneSettings } from "@/components/phone/PhoneSettings";
import { LocaleChoices } from "@/components/settings/LocaleChoices";
import { SheetSettings } from "@/components/sheets/SheetSettings";
import { StorageSettings } from "@/components/storage/StorageSettings";
import { Card, Choice, Labelled, Page, Scroller } from "@/components/ui";
import { THEMES } from "@/constants/choices";
import { usePreferences } from "@/hooks/settings/usePreferences";
import { useLocale } from "@/hooks/shell/useLocale";

export function PreferencesScreen(): ReactElement {
  const { t } = useLocale();
  const { theme, change } = usePreferences();
  return (
    <Page kind="page" title={t("settings.title")}>
      <Scroller>
        <BackupSettings />
        <StorageSettings />
        <SheetSettings />
        <LocaleChoices onChange={change} />
        <Card>
          <Labelled label={t("settings.theme")}>
            <Choice
              small
              label={t("settings.theme")}
              options={THEMES.map((value) => ({
                value,
                label: t(`settings.themes.${value}`),
                testID: `theme-${value}`,
              }))}
              value={theme}
              onChange={(value) => change({ theme: value })}
            />
          </Labelled>
        </Card>
        <PhoneSettings />
      </Scroller>
    </Page>
  );
}
