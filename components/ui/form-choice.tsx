import type { ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type PathValue,
} from "react-hook-form";
import { Choice, type Option } from "./selectors";

interface FormChoiceProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
  label: string;
  options: readonly Option<PathValue<Values, Name>>[];
  columns?: number;
}

export function FormChoice<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  ...props
}: FormChoiceProps<Values, Name, Output>): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  return <Choice value={value} onChange={onChange} {...props} />;
}
