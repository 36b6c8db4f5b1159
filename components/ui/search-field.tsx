import { useEffect, useRef, useState, type ReactElement, type Ref } from "react";
import { TextInput } from "react-native";
import { SEARCH_DEBOUNCE_MS } from "@/constants/limits";
import { useLocale } from "@/hooks/shell/useLocale";
import { usePalette } from "@/hooks/shell/usePalette";
import { FONTS } from "@/lib/device/fonts";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { View } from "./primitives";

interface SearchFieldProps {
  label: string;
  /** The search in force. Setting it from outside replaces what is typed. */
  search: string;
  /** Called once typing has paused. */
  onSearch(search: string): void;
  onFocus?(): void;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
  testID?: string;
}

/** Keeps the keystrokes to itself, so that typing never waits for a list to draw. */
export function SearchField({ label, search, onSearch, ...input }: SearchFieldProps): ReactElement {
  const { language, t } = useLocale();
  const palette = usePalette();
  const [unsent, setUnsent] = useState<string | null>(null);
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(pause.current), []);

  function send(text: string): void {
    clearTimeout(pause.current);
    setUnsent(null);
    onSearch(text);
  }

  function type(text: string): void {
    clearTimeout(pause.current);
    setUnsent(text);
    pause.current = setTimeout(() => send(text), SEARCH_DEBOUNCE_MS);
  }

  const text = unsent ?? search;
  return (
    <View className="flex-row items-center rounded-xl bg-well pl-3">
      <Icon name="search" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        className="min-h-12 min-w-0 flex-1 px-2 text-base text-ink web:font-regular web:outline-none"
        style={FONTS[language].regular}
        value={text}
        onChangeText={type}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        {...input}
      />
      {text !== "" && (
        <IconButton bare icon="close" tone="muted" label={t("common.clearSearch")} onPress={() => send("")} />
      )}
    </View>
  );
}
