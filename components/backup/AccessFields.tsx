import { useState, type ReactElement } from "react";
import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";
import { FormField, IconButton } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";

// Nothing typed here may be corrected, or learnt by the keyboard.
const AS_TYPED = { autoCapitalize: "none", autoComplete: "off", autoCorrect: false } as const;
const PIN = { ...AS_TYPED, inputMode: "numeric" } as const;

const FIELDS = {
  url: { ...AS_TYPED, inputMode: "url", placeholder: "https://name.firebaseio.com", testID: "backup-url" },
  pin: { ...PIN, testID: "backup-pin" },
  pinAgain: { ...PIN, testID: "backup-pin-again" },
  secret: { ...AS_TYPED, testID: "backup-secret" },
} as const;

interface AccessFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  names: (keyof typeof FIELDS & FieldPathByValue<Values, string>)[];
}

export function AccessFields<Values extends FieldValues>({
  control,
  names,
}: AccessFieldsProps<Values>): ReactElement {
  const { t } = useLocale();
  const [shown, setShown] = useState({ pin: false, secret: false });
  return (
    <>
      {names.map((name) => {
        const field: keyof typeof FIELDS = name;
        const eye = (field === "pin" || field === "secret") && (
          <IconButton
            bare
            icon={shown[field] ? "visibility-off" : "visibility"}
            label={t(`backup.${shown[field] ? "hide" : "show"}.${field}`)}
            onPress={() => setShown({ ...shown, [field]: !shown[field] })}
            testID={`show-${field}`}
          />
        );
        return (
          <FormField
            key={name}
            control={control}
            name={name}
            label={t(`backup.fields.${field}`)}
            secureTextEntry={field !== "url" && !shown[field === "secret" ? field : "pin"]}
            beside={eye}
            {...FIELDS[field]}
          />
        );
      })}
    </>
  );
}
