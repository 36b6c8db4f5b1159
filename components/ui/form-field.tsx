import type { ReactElement } from "react";
import { useController, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";
import { useLocale } from "@/hooks/shell/useLocale";
import type { TextKey } from "@/lib/i18n/resources";
import { Field, type FieldProps } from "./field";

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps,
  "value" | "error" | "ref"
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A Field bound to a form whose rules give language keys as their messages. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>): ReactElement {
  const { t } = useLocale();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={error && t(error.message as TextKey)}
      {...props}
    />
  );
}
