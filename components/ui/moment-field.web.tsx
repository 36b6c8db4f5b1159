import { parseISO } from "date-fns/parseISO";
import { useDeferredValue, type ReactElement } from "react";
import { View } from "react-native";
import { dayOf } from "@/lib/ledger/periods";
import { MOMENT_BOX, MomentFace, withPart, type MomentFieldProps } from "./moment-face";

/** The browser's own input lies unseen over our face, which is in the app's language. */
export function MomentField({ part, label, value, onChange, testID }: MomentFieldProps): ReactElement {
  // A page's first date input is slow to make, so the form is drawn without waiting for it.
  const drawn = useDeferredValue(true, false);
  function pick(text: string): void {
    const picked = parseISO(part === "date" ? text : `${dayOf(value)}T${text}`);
    if (text !== "" && !Number.isNaN(picked.getTime())) onChange(withPart(value, part, picked));
  }
  return (
    <View className={`min-h-12 focus-within:border-brand ${MOMENT_BOX}`}>
      <MomentFace part={part} value={value} />
      {drawn && (
        <input
          type={part}
          aria-label={label}
          className="absolute -inset-px h-[calc(100%+2px)] w-[calc(100%+2px)] cursor-pointer opacity-0"
          value={part === "date" ? dayOf(value) : new Date(value).toTimeString().slice(0, 5)}
          onChange={(event) => pick(event.target.value)}
          onClick={(event) => event.currentTarget.showPicker()}
          data-testid={testID}
        />
      )}
    </View>
  );
}
