import { parseISO } from "date-fns/parseISO";
import { useDeferredValue, useRef, useState, type ReactElement } from "react";
import { ALL_TIME, dayOf } from "@/lib/ledger/periods";
import { MOMENT_BOX, MomentFace, withPart, type MomentFieldProps } from "./moment-face";
import { View } from "./primitives";

const utcDay = (at: number): string => new Date(at).toISOString().slice(0, 10);
const LIMITS = { date: { min: utcDay(ALL_TIME.from), max: utcDay(ALL_TIME.to - 1) }, time: {} };

const TYPING_KEY = /^(\S|Backspace|Delete)$/;
const COVER = "absolute -inset-px h-[calc(100%+2px)] w-[calc(100%+2px)] cursor-pointer";
const SEEN = "rounded-xl border border-brand bg-card px-2 text-sm text-ink outline-brand";

/** The browser's own input lies over our face, which is in the app's language. It shows only during typing. */
export function MomentField({ part, label, value, onChange, testID }: MomentFieldProps): ReactElement {
  // A page's first date input is slow to make, so the form is drawn without waiting for it.
  const drawn = useDeferredValue(true, false);
  const [draft, setDraft] = useState<string>();
  const typing = useRef(false);

  function finish({ value: text, validity }: HTMLInputElement): void {
    setDraft(undefined);
    if (text === "" || !validity.valid) return;
    onChange(withPart(value, part, parseISO(part === "date" ? text : `${dayOf(value)}T${text}`)));
  }

  // The browser reports a date after each key. It is the owner's once its year is typed out, or on leaving.
  function change(input: HTMLInputElement): void {
    const yearWasShort = draft?.startsWith("0") ?? false;
    const whole = input.value !== "" && input.validity.valid && (part === "time" || yearWasShort);
    if (typing.current && !whole) setDraft(input.value);
    else finish(input);
  }

  function leave(input: HTMLInputElement): void {
    typing.current = false;
    if (draft !== undefined) finish(input);
  }

  return (
    <View className={`min-h-12 focus-within:border-brand ${MOMENT_BOX}`}>
      <MomentFace part={part} value={value} />
      {drawn && (
        <input
          type={part}
          {...LIMITS[part]}
          aria-label={label}
          className={`${COVER} ${draft === undefined ? "opacity-0" : SEEN}`}
          value={draft ?? (part === "date" ? dayOf(value) : new Date(value).toTimeString().slice(0, 5))}
          onKeyDown={({ key, currentTarget }) => {
            typing.current = TYPING_KEY.test(key);
            if (key === "Enter") leave(currentTarget);
          }}
          onKeyUp={() => (typing.current = false)}
          onChange={(event) => change(event.target)}
          onBlur={(event) => leave(event.target)}
          onClick={(event) => event.currentTarget.showPicker()}
          data-testid={testID}
        />
      )}
    </View>
  );
}
