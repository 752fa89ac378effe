import { useState } from "react";
import type { ChangeEvent, PointerEvent } from "react";

import { size } from "@photo-vault/design";

import type { SliderProps } from "./Slider";
import { useTheme } from "./theme";

const layout = { flex: 1, width: 0, minWidth: size.touch, height: size.touch, margin: 0 };

/** The browser's own, which a keyboard and a screen reader can move. The library's takes neither. */
export function Slider({ label, value, min = 0, max, step, testID, ...events }: SliderProps) {
  const { colors, dark } = useTheme();
  const [heldAt, setHeldAt] = useState<number>();

  function hold(event: PointerEvent) {
    // A swipe of the row around it would take the pointer away.
    event.stopPropagation();
    setHeldAt(value);
    events.onStart?.();
  }

  function move({ target: { valueAsNumber } }: ChangeEvent<HTMLInputElement>) {
    events.onChange?.(valueAsNumber);
    if (heldAt === undefined) events.onEnd?.(valueAsNumber);
    else setHeldAt(valueAsNumber);
  }

  function release({ currentTarget }: PointerEvent<HTMLInputElement>) {
    if (heldAt === undefined) return;
    setHeldAt(undefined);
    events.onEnd?.(currentTarget.valueAsNumber);
  }

  return (
    <input
      type="range"
      aria-label={label}
      data-testid={testID}
      min={min}
      max={max}
      step={step ?? "any"}
      value={heldAt ?? value}
      onPointerDownCapture={hold}
      onChange={move}
      onPointerUp={release}
      onPointerCancel={release}
      style={{ ...layout, accentColor: colors.text, colorScheme: dark ? "dark" : "light" }}
    />
  );
}
