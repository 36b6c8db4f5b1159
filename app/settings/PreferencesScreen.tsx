import type { ReactElement } from "react";
import { BackupSettings } from "@/components/backup/BackupSettings";
import { PhoneSettings } from "@/components/phone/PhoneSettings";
import { LocaleChoices } from "@/components/settings/LocaleChoices";
import { SettingChoice } from "@/components/settings/SettingChoice";
import { SheetSettings } from "@/components/sheets/SheetSettings";
import { ShopMenu } from "@/components/shop/ShopMenu";
import { StorageSettings } from "@/components/storage/StorageSettings";
import { Card, Page, Scroller } from "@/components/ui";
import { THEMES } from "@/constants/choices";
import { usePreferences } from "@/hooks/settings/usePreferences";
import { useLocale } from "@/hooks/shell/useLocale";
import { WEEK_STARTS, YEAR_STARTS } from "@/lib/ledger/periods";

export function PreferencesScreen(): ReactElement {
  const { t } = useLocale();
  const { change } = usePreferences();
  return (
    <Page kind="page" title={t("settings.title")}>
      <Scroller>
        <BackupSettings />
        <StorageSettings />
        <ShopMenu />
        <SheetSettings />
        <LocaleChoices onChange={change} />
        <Card className="gap-3">
          <SettingChoice name="theme" values={THEMES} labelOf={(value) => `settings.themes.${value}`} />
          <SettingChoice
            name="weekStart"
            values={WEEK_STARTS}
            labelOf={(value) => `settings.starts.${value}`}
          />
          <SettingChoice
            name="yearStart"
            values={YEAR_STARTS}
            labelOf={(value) => `settings.starts.${value}`}
          />
        </Card>
        <PhoneSettings />
      </Scroller>
    </Page>
  );
}
