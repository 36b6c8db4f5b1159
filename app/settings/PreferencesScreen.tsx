import type { ReactElement } from "react";
import { BackupSettings } from "@/components/backup/BackupSettings";
import { LocaleChoices } from "@/components/settings/LocaleChoices";
import { StorageSettings } from "@/components/storage/StorageSettings";
import { Card, Choice, Labelled, Page, Scroller } from "@/components/ui";
import { THEMES } from "@/constants/choices";
import { usePreferences } from "@/hooks/settings/usePreferences";
import { useLocale } from "@/hooks/shell/useLocale";

export function PreferencesScreen(): ReactElement {
  const { t } = useLocale();
  const { theme, change } = usePreferences();
  return (
    <Page kind="page" title={t("settings.title")} subtitle={t("settings.subtitle")}>
      <Scroller>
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
        <BackupSettings />
        <StorageSettings />
      </Scroller>
    </Page>
  );
}
