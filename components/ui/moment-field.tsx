import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState, type ReactElement } from "react";
import { Keyboard, Platform } from "react-native";
import { useLocale } from "@/hooks/shell/useLocale";
import { Button } from "./button";
import { MOMENT_BOX, MomentFace, withPart, type MomentFieldProps } from "./moment-face";
import { View } from "./primitives";
import { Prompt } from "./prompt";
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
  const closeWheel = (): void => setWheelShown(false);

  function open(): void {
    if (Platform.OS === "android") return DateTimePickerAndroid.open(picker);
    // A small iPhone has no room for the wheel above its keyboard.
    Keyboard.dismiss();
    setWheelShown(true);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${part === "date" ? day(value) : time(value)}`}
        className={MOMENT_BOX}
        onPress={open}
        testID={testID}
      >
        <MomentFace part={part} value={value} />
      </Touchable>
      {wheelShown && (
        <Prompt
          title={label}
          onDismiss={closeWheel}
          buttons={
            <Button variant="plain" label={t("common.close")} onPress={closeWheel} testID="close-wheel" />
          }
        >
          {/* The wheel is wider than a dialog's text. */}
          <View className="-mx-6 items-center">
            <DateTimePicker {...picker} display="spinner" locale={language} testID="wheel" />
          </View>
        </Prompt>
      )}
    </>
  );
}
