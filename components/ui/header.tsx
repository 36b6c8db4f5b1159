import type { ReactElement, ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { IconButton } from "./icon-button";
import { View } from "./primitives";
import { PrivacyEye } from "./privacy-eye";
import { Text } from "./text";

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab ends in the Settings button, a page starts with Back, and a sheet with Close. */
  kind: "tab" | "page" | "sheet";
  actions?: ReactNode;
  /** Without it, the eye shows only while it is shut. */
  hasEye?: boolean;
}

export function Header({ title, subtitle, kind, actions, hasEye }: HeaderProps): ReactElement {
  const { t, masked } = useLocale();
  const navigation = useStack();
  const { top } = useSafeAreaInsets();
  const isSheet = kind === "sheet";
  return (
    <View className="border-b border-line bg-card" style={{ paddingTop: top }}>
      <View className={`flex-row items-center py-1.5 pr-2 ${kind === "tab" ? "pl-4" : "pl-1"}`}>
        {kind !== "tab" && (
          <IconButton
            bare
            icon={isSheet ? "close" : "arrow-back"}
            tone={isSheet ? "muted" : "brand"}
            label={t(isSheet ? "common.close" : "common.back")}
            onPress={() => navigation.goBack()}
            testID="back"
          />
        )}
        <View className={`flex-1 ${isSheet ? "items-center" : ""}`}>
          <Text
            role="heading"
            size={isSheet ? "large" : "title"}
            weight="semibold"
            numberOfLines={2}
            className={isSheet ? "text-center" : ""}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text
              size="caption"
              tone="muted"
              maxFontSizeMultiplier={1.5}
              aria-live="polite"
              testID="subtitle"
            >
              {subtitle}
            </Text>
          )}
        </View>
        <View className="min-w-12 flex-row justify-end">
          {(hasEye || (masked && !isSheet)) && <PrivacyEye />}
          {actions}
          {kind === "tab" && (
            <IconButton
              icon="settings"
              label={t("settings.title")}
              onPress={() => navigation.navigate("Settings")}
              testID="settings"
            />
          )}
        </View>
      </View>
    </View>
  );
}
