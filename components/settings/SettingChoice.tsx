import type { ReactElement } from "react";
import { Choice, Labelled } from "@/components/ui";
import { usePreferences } from "@/hooks/settings/usePreferences";
import { useLocale } from "@/hooks/shell/useLocale";
import type { Preferences } from "@/lib/db/settings";
import type { TextKey } from "@/lib/i18n/resources";

interface SettingChoiceProps<Name extends "theme" | "weekStart" | "yearStart"> {
  name: Name;
  values: readonly Preferences[Name][];
  labelOf(value: Preferences[Name]): TextKey;
}

export function SettingChoice<Name extends "theme" | "weekStart" | "yearStart">({
  name,
  values,
  labelOf,
}: SettingChoiceProps<Name>): ReactElement {
  const { t } = useLocale();
  const { change, ...chosen } = usePreferences();
  const label = t(`settings.${name}`);
  return (
    <Labelled label={label}>
      <Choice
        small
        label={label}
        columns={values.length === 4 ? 2 : 3}
        options={values.map((value) => ({
          value,
          label: t(labelOf(value)),
          testID: `${name.replace("Start", "")}-${value}`,
        }))}
        value={chosen[name]}
        onChange={(value) => change({ [name]: value })}
      />
    </Labelled>
  );
}
