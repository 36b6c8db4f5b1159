import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { vars } from "nativewind";
import { useEffect, useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { KeyboardProvider, View } from "@/components/ui";
import { PALETTES } from "@/constants/colors";
import { LocaleContext } from "@/hooks/shell/useLocale";
import { PaletteContext } from "@/hooks/shell/usePalette";
import { tellSystem } from "@/lib/device/appearance";
import { localeFor } from "@/lib/i18n/locale";
import { translator } from "@/lib/i18n/translator";
import { useCalendar } from "@/store/calendar";
import { useSettings } from "@/store/settings";
import { TapShield } from "./TapShield";
import { paperTheme } from "./paper-theme";

/** In a wide window the app keeps a readable width. */
const COLUMN = "web:mx-auto web:w-full web:max-w-xl web:border-line web:sm:border-x";

function LocaleProvider({ children }: { children: ReactNode }): ReactElement {
  "use no memo";
  const language = useSettings((settings) => settings.language);
  const currencySymbol = useSettings((settings) => settings.currencySymbol);
  const masked = useSettings((settings) => settings.amountsMasked);
  const calendar = useCalendar();
  const { t } = useTranslation(undefined, { i18n: translator, lng: language });
  // A new day or time zone makes a new locale, so that every date on screen is worded again.
  const locale = useMemo(
    () => calendar && localeFor({ language, currencySymbol }, { translate: t, masked }),
    [calendar, language, currencySymbol, t, masked],
  );
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}

/** The language, the colours and the safe areas, for everything below. */
export function Providers({ children }: { children: ReactNode }): ReactElement {
  const theme = useSettings((settings) => settings.theme);
  const language = useSettings((settings) => settings.language);
  const systemScheme = useColorScheme();
  const dark = (theme === "system" ? systemScheme : theme) === "dark";
  const palette = dark ? PALETTES.dark : PALETTES.light;
  const variables = vars(
    Object.fromEntries(Object.entries(palette).map(([token, value]) => [`--${token}`, value])),
  );

  useEffect(() => tellSystem({ theme, language }, palette.card), [theme, language, palette]);
  useEffect(() => void setBackgroundColorAsync(palette.page), [palette]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style={dark ? "light" : "dark"} />
      <PaletteContext value={palette}>
        <LocaleProvider>
          <View className={`flex-1 overflow-hidden ${COLUMN}`} style={variables}>
            <KeyboardProvider>
              <PaperProvider theme={paperTheme(palette, dark)}>{children}</PaperProvider>
            </KeyboardProvider>
            <TapShield />
          </View>
        </LocaleProvider>
      </PaletteContext>
    </SafeAreaProvider>
  );
}
