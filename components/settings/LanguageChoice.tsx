import type { ReactElement } from "react";
import { Choice } from "@/components/ui";
import { LANGUAGES, type Language } from "@/constants/choices";
import { useLocale } from "@/hooks/shell/useLocale";

interface LanguageChoiceProps {
  value: Language;
  onChange(language: Language): void;
  small?: boolean;
  testID: string;
}

export function LanguageChoice({ testID, ...choice }: LanguageChoiceProps): ReactElement {
  const { t } = useLocale();
  return (
    <Choice
      label={t("settings.language")}
      options={LANGUAGES.map((value) => ({
        value,
        label: t(`settings.languages.${value}`),
        testID: `${testID}-${value}`,
      }))}
      {...choice}
    />
  );
}
