import type { ReactElement } from "react";
import { encode } from "uqr";
import { View } from "@/components/ui";
import { PALETTES } from "@/constants/colors";

const WIDEST = 220;

/** A scanner needs dark on light in either theme. */
const { ink, card } = PALETTES.light;

export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { data, size } = encode(text, { border: 4 });
  const unit = Math.floor(WIDEST / size);
  const runs = data.flatMap((row, top) =>
    [...row.map(Number).join("").matchAll(/1+/g)].map((run) => ({
      top,
      left: run.index,
      length: run[0].length,
    })),
  );
  return (
    <View
      role="img"
      aria-label={label}
      style={{ width: size * unit, height: size * unit, backgroundColor: card }}
      testID="qr"
    >
      {runs.map(({ top, left, length }) => (
        <View
          key={`${top} ${left}`}
          className="absolute"
          style={{
            top: top * unit,
            left: left * unit,
            width: length * unit,
            height: unit,
            backgroundColor: ink,
          }}
        />
      ))}
    </View>
  );
}
