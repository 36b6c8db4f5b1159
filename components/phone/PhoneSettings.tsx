import type { ReactElement } from "react";
import { MenuGroup, MenuItem, Text, View } from "@/components/ui";
import { useWebApp } from "@/hooks/phone/useWebApp";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { PLATFORM } from "@/lib/device/system-facts";

export function PhoneSettings(): ReactElement {
  const { t } = useLocale();
  const navigation = useStack();
  const { state, install, update } = useWebApp();
  return (
    <View className="gap-2">
      <MenuGroup title={t("phone.group")}>
        <MenuItem
          icon="phonelink-setup"
          label={t("phone.title")}
          hint={t("phone.hint")}
          onPress={() => navigation.navigate("CheckPhone")}
          testID="check-phone"
        />
        {state?.updateWaits && (
          <MenuItem
            icon="system-update"
            label={t("phone.update.title")}
            hint={t("phone.update.hint")}
            onPress={update}
            testID="update-app"
          />
        )}
        {state && state.install !== "done" && (
          <MenuItem
            icon="add-to-home-screen"
            label={t("phone.install.title")}
            hint={t(`phone.install.${state.install}`)}
            onPress={state.install === "offered" ? install : undefined}
            testID="install-app"
          />
        )}
        {state && (
          <MenuItem
            icon={state.worksOffline ? "offline-pin" : "cloud-download"}
            label={t("phone.checks.offline.name")}
            hint={t(`phone.checks.offline.${state.worksOffline ? "passed" : "failed"}`)}
            hintTone={state.worksOffline ? "muted" : "warn"}
            testID={state.worksOffline ? "offline-ready" : "offline-unready"}
          />
        )}
      </MenuGroup>
      <Text size="small" tone="muted" className="px-1" testID="ledger-home">
        {t(`phone.home.${PLATFORM}`)}
      </Text>
    </View>
  );
}
