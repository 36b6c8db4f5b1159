import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type Control } from "react-hook-form";
import * as z from "zod/mini";
import { useLeaveGuard } from "@/hooks/forms/useLeaveGuard";
import { useSaving, type Saving } from "@/hooks/forms/useSaving";
import { useLocale } from "@/hooks/shell/useLocale";
import { rulesOf, valuesOf } from "@/lib/db/core";
import { SHOP_FIELDS, type ShopDetails } from "@/lib/db/settings";
import type { TextKey } from "@/lib/i18n/resources";
import { callingCodeOf, countryOfCallingCode, countryOfShop } from "@/lib/messages/numbers";
import { offerUndo } from "@/store/feedback";
import { changeSettings, useSettings } from "@/store/settings";

type ShopInput = Omit<ShopDetails, "shopCountry"> & { callingCode: string };

export interface ShopForm extends Omit<Saving, "run"> {
  control: Control<ShopInput>;
  save(): void;
}

function shopForm(): z.ZodMiniType<ShopInput, ShopInput> {
  const { shopCountry, ...lines } = rulesOf(SHOP_FIELDS);
  const isKnown = (code: string): boolean => code.trim() === "" || countryOfCallingCode(code) !== undefined;
  return z.object({
    ...lines,
    callingCode: z.string().check(z.refine(isKnown, "shop.badCode" satisfies TextKey)),
  });
}

export function useShopForm(): ShopForm {
  const { t } = useLocale();
  const settings = useSettings();
  const before = valuesOf(SHOP_FIELDS, settings);
  const form = useForm({
    resolver: zodResolver(shopForm()),
    defaultValues: { ...before, callingCode: callingCodeOf(countryOfShop(settings)) },
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const { run, ...saving } = useSaving();

  async function save({ callingCode, ...lines }: ShopInput): Promise<void> {
    await changeSettings({
      ...lines,
      shopCountry: countryOfCallingCode(callingCode) ?? null,
      shopInvited: true,
    });
    await leave();
    offerUndo(t("shop.saved"), () => changeSettings(before));
  }

  return { ...saving, control: form.control, save: () => run(form.handleSubmit(save)) };
}
