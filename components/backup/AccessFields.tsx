import type { ReactElement } from "react";
import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";
import { FormField } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";

// Nothing typed here may be corrected, or learnt by the keyboard.
const AS_TYPED = { autoCapitalize: "none", autoComplete: "off", autoCorrect: false } as const;
const PIN = { ...AS_TYPED, secureTextEntry: true, inputMode: "numeric" } as const;

const FIELDS = {
  url: { ...AS_TYPED, inputMode: "url", placeholder: "https://name.firebaseio.com", testID: "backup-url" },
  pin: { ...PIN, testID: "backup-pin" },
  pinAgain: { ...PIN, testID: "backup-pin-again" },
  secret: { ...AS_TYPED, secureTextEntry: true, testID: "backup-secret" },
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
  return (
    <>
      {names.map((name) => {
        const field: keyof typeof FIELDS = name;
        return (
          <FormField
            key={name}
            control={control}
            name={name}
            label={t(`backup.fields.${field}`)}
            {...FIELDS[field]}
          />
        );
      })}
    </>
  );
}
