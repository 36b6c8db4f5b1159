import type { ReactElement } from "react";
import { FormField, Notice, SaveButtons, Sheet } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { useShopForm } from "@/hooks/shop/useShopForm";

export function ShopDetailsScreen(): ReactElement {
  const { t } = useLocale();
  const { control, failure, busy, save } = useShopForm();
  return (
    <Sheet title={t("shop.title")} failure={failure} footer={<SaveButtons busy={busy} onSave={save} />}>
      <Notice tone="muted" message={t("shop.about")} />
      <FormField
        control={control}
        name="shopName"
        label={t("shop.name")}
        autoCapitalize="words"
        testID="shop-name"
      />
      <FormField
        control={control}
        name="shopPhone"
        label={t("history.phone")}
        inputMode="tel"
        testID="shop-phone"
      />
      <FormField control={control} name="shopAddress" label={t("shop.address")} testID="shop-address" />
      <FormField
        control={control}
        name="shopPayId"
        label={t("shop.payId")}
        hint={t("shop.payIdHint")}
        autoCapitalize="none"
        autoCorrect={false}
        testID="shop-pay-id"
      />
      <FormField
        control={control}
        name="callingCode"
        label={t("shop.country")}
        hint={t("shop.countryHint")}
        inputMode="tel"
        testID="shop-country"
      />
    </Sheet>
  );
}
