import type { ComponentProps, ReactElement } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EmptyState, View } from "@/components/ui";

/** A whole screen, for when there is no ledger to show and so no navigation. */
export function Halt({ children, ...message }: ComponentProps<typeof EmptyState>): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }} testID="halt">
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow justify-center">
        <EmptyState {...message} />
        <View className="gap-3 px-6 pb-6">{children}</View>
      </ScrollView>
    </View>
  );
}
