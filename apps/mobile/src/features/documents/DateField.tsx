import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Platform } from "react-native";

import { dayOf, startOfDay } from "@photo-vault/vault";

import { LinkRow, Rows, useLanguage, useTheme, ValueRow } from "../../kit";
import { formatDay } from "./expiry-text";

export interface DateFieldProps {
  label: string;
  /** As 2030-01-31. */
  day: string;
  onChange: (day: string) => void;
}

/** iOS draws its picker in the row. Android's is a dialog, which a lock closes by unmounting it. */
export function DateField({ label, day, onChange }: DateFieldProps) {
  const { dark } = useTheme();
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const picker = (
    <DateTimePicker
      testID="date-picker"
      mode="date"
      value={startOfDay(day)}
      locale={language}
      themeVariant={dark ? "dark" : "light"}
      onDismiss={() => setOpen(false)}
      onValueChange={(_event, date) => {
        setOpen(false);
        onChange(dayOf(date));
      }}
    />
  );
  return (
    <Rows>
      {Platform.OS === "ios" ? (
        <ValueRow label={label} trailing={picker} />
      ) : (
        <LinkRow testID="date" label={label} value={formatDay(day)} onPress={() => setOpen(true)} />
      )}
      {open && picker}
    </Rows>
  );
}
