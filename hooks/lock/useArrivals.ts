import { useEffect } from "react";
import { useStack } from "@/hooks/shell/routes";
import { hasUnseen } from "@/lib/db/changes";
import { read } from "@/lib/db/core";
import { announce, announceFailure } from "@/store/feedback";
import { currentLocale } from "@/store/settings";
import { useArrival } from "@/store/unlocking";

/** After an unlocking, shows what was written at the counter, and asks for a new PIN in place of a forgotten one. */
export function useArrivals(): void {
  const navigation = useStack();
  useEffect(
    () =>
      useArrival.subscribe(({ arrival }) => {
        read(hasUnseen)
          .then((written) => {
            if (written) navigation.navigate("Meanwhile", undefined, { pop: true });
            else if (arrival?.fromCounter) announce({ message: currentLocale().t("lock.meanwhile.none") });
            if (arrival?.forgotPin) navigation.navigate("AppLock", { renewing: true });
          })
          .catch(announceFailure);
      }),
    [navigation],
  );
}
