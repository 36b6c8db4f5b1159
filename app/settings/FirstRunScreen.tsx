import { useState, type ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { LocaleChoices } from "@/components/settings/LocaleChoices";
import { LocalLedgerButtons } from "@/components/storage/LocalLedgerButtons";
import { Button, Disc, Scroller, SectionTitle, Text, View } from "@/components/ui";
import { usePreferences } from "@/hooks/settings/usePreferences";
import type { ScreenProps } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";

export function FirstRunScreen({ navigation }: ScreenProps<"FirstRun">): ReactElement {
  const { t } = useLocale();
  const { change } = usePreferences();
  const { top, bottom } = useSafeAreaInsets();
  const [valid, setValid] = useState(true);
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
      <Scroller>
        <View className="flex-row items-center gap-3 py-2">
          <Disc large icon="menu-book" />
          <View className="flex-1">
            <Text role="heading" size="title" weight="semibold">
              {t("common.appName")}
            </Text>
            <Text size="small" tone="muted">
              {t("settings.firstRun.tagline")}
            </Text>
          </View>
        </View>
        <LocaleChoices onChange={change} onValidity={setValid} />
        <Button
          label={t("settings.firstRun.start")}
          disabled={!valid}
          onPress={() => change({ started: true })}
          testID="start"
        />
        <SectionTitle title={t("settings.firstRun.haveLedger")} />
        <View className="flex-row flex-wrap gap-3">
          <LocalLedgerButtons />
          <Button
            small
            variant="tinted"
            className="grow"
            label={t("settings.firstRun.restore")}
            onPress={() => navigation.navigate("Restore")}
            testID="restore"
          />
        </View>
      </Scroller>
    </View>
  );
}
