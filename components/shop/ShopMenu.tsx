import type { ReactElement } from "react";
import { MenuGroup, MenuItem } from "@/components/ui";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { useLock } from "@/store/lock";
import { useSettings } from "@/store/settings";

export function ShopMenu(): ReactElement {
  const { t } = useLocale();
  const navigation = useStack();
  const shopName = useSettings((settings) => settings.shopName);
  const lockIsOn = useLock(({ lock }) => lock !== null);
  return (
    <MenuGroup title={t("shop.group")}>
      <MenuItem
        icon="storefront"
        label={t("shop.title")}
        hint={shopName || t("shop.hint")}
        onPress={() => navigation.navigate("ShopDetails")}
        testID="shop-details"
      />
      <MenuItem
        icon="lock-outline"
        label={t("lock.title")}
        hint={t(lockIsOn ? "lock.on" : "lock.off")}
        onPress={() => navigation.navigate("AppLock")}
        testID="app-lock"
      />
      <MenuItem
        icon="merge-type"
        label={t("tidy.duplicates.title")}
        hint={t("tidy.duplicates.hint")}
        onPress={() => navigation.navigate("Duplicates")}
        testID="duplicates"
      />
    </MenuGroup>
  );
}
