import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState, type ReactElement } from "react";
import { Platform } from "react-native";
import { Dialog, Portal } from "react-native-paper";
import { useLocale } from "@/hooks/shell/useLocale";
import { Button } from "./button";
import { MOMENT_BOX, MomentFace, withPart, type MomentFieldProps } from "./moment-face";
import { Touchable } from "./touchable";

/** Shows an instant's date or time, and changes that part with the system's picker. */
export function MomentField({ part, label, value, onChange, testID }: MomentFieldProps): ReactElement {
  const { t, language, day, time } = useLocale();
  const [wheelShown, setWheelShown] = useState(false);
  const picker = {
    mode: part,
    value: new Date(value),
    onValueChange: (_event: unknown, picked: Date) => onChange(withPart(value, part, picked)),
  };
  return (
    <>
      <Touchable
        aria-label={`${label}: ${part === "date" ? day(value) : time(value)}`}
        className={MOMENT_BOX}
        onPress={() => (Platform.OS === "android" ? DateTimePickerAndroid.open(picker) : setWheelShown(true))}
        testID={testID}
      >
        <MomentFace part={part} value={value} />
      </Touchable>
      {wheelShown && (
        <Portal>
          <Dialog visible onDismiss={() => setWheelShown(false)}>
            <DateTimePicker {...picker} display="spinner" locale={language} />
            <Button variant="plain" label={t("common.close")} onPress={() => setWheelShown(false)} />
          </Dialog>
        </Portal>
      )}
    </>
  );
}
