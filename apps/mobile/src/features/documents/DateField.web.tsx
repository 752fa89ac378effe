import { fonts, size } from "@photo-vault/design";

import { Rows, useTheme, ValueRow } from "../../kit";
import type { DateFieldProps } from "./DateField";

export function DateField({ label, day, onChange }: DateFieldProps) {
  const { colors, dark } = useTheme();
  const input = (
    <input
      type="date"
      data-testid="date"
      aria-label={label}
      defaultValue={day}
      max="2999-12-31"
      onChange={({ target }) => onChange(target.value)}
      style={{
        height: size.touch,
        margin: "-10px 0",
        border: "none",
        background: "none",
        color: colors.text,
        colorScheme: dark ? "dark" : "light",
        font: `16px ${fonts.regular}`,
      }}
    />
  );
  return (
    <Rows>
      <ValueRow label={label} trailing={input} />
    </Rows>
  );
}
