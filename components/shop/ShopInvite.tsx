import type { ReactElement } from "react";
import { Banner } from "@/components/ui";
import { usePreferences } from "@/hooks/settings/usePreferences";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";

export function ShopInvite(): ReactElement | null {
  const { t } = useLocale();
  const navigation = useStack();
  const { shopName, shopInvited, change } = usePreferences();
  if (shopInvited || shopName !== "") return null;
  return (
    <Banner
      title={t("shop.invite")}
      actions={[
        {
          label: t("shop.add"),
          onPress: () => navigation.navigate("ShopDetails"),
          testID: "shop-invite-add",
        },
      ]}
      close={{
        label: t("common.close"),
        onPress: () => change({ shopInvited: true }),
        testID: "shop-invite-close",
      }}
      testID="shop-invite"
    />
  );
}
