import type { ReactElement } from "react";
import { Button } from "./button";
import { IconButton } from "./icon-button";
import { View } from "./primitives";
import { Text } from "./text";

interface BannerProps {
  title: string;
  detail?: string;
  actions: { label: string; onPress(): void; testID: string }[];
  /** Without it, the banner stays for as long as its cause does. */
  close?: { label: string; onPress(): void; testID: string };
  testID: string;
}

/** One amber line that asks for attention, and blocks nothing. */
export function Banner({ title, detail, actions, close, testID }: BannerProps): ReactElement {
  return (
    <View className="flex-row items-center rounded-xl bg-warn-tint pl-3" testID={testID}>
      <View className="flex-1 py-1">
        <Text size="caption" tone="warn" weight={detail ? "semibold" : "regular"}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text size="caption" tone="warn" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </View>
      {actions.map((action) => (
        <Button key={action.testID} small variant="plain" className="max-w-28 px-2" {...action} />
      ))}
      {close && <IconButton bare icon="close" tone="warn" {...close} />}
    </View>
  );
}
