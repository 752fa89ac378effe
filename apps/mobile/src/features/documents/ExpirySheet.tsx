import { useState } from "react";

import { dayOf, DEFAULT_REMINDER_DAYS, setExpiry } from "@photo-vault/vault";
import type { Expiry, Item } from "@photo-vault/vault";

import { Button, Chips, errorText, Sheet, Text, useTranslation } from "../../kit";
import { useVault } from "../../session/engine";
import { DateField } from "./DateField";
import { allowReminders } from "./ReminderBanner";

const leadTimes = [0, 7, 30, 90];

interface ExpiryProps {
  item: Item;
  onClose: () => void;
}

function ExpiryForm({ item, onClose }: ExpiryProps) {
  const { t } = useTranslation(["documents", "common"]);
  const vault = useVault();
  const [expiresOn, setExpiresOn] = useState(item.expiresOn ?? dayOf(vault.ports.clock.now()));
  const [reminderDays, setReminderDays] = useState(item.reminderDays ?? DEFAULT_REMINDER_DAYS);
  const [error, setError] = useState<unknown>();
  const options = leadTimes.map((count) => ({
    value: count,
    label: count === 0 ? t("expiry.sameDay") : t("expiry.days", { count }),
  }));

  async function save(expiry: Expiry | null) {
    try {
      await setExpiry(vault, item.id, expiry);
    } catch (failure) {
      return setError(failure);
    }
    onClose();
    if (expiry && vault.kind !== "decoy") await allowReminders();
  }

  return (
    <>
      <DateField label={t("expiry.date")} day={expiresOn} onChange={setExpiresOn} />
      {error ? (
        <Text variant="caption" tone="danger" role="alert">
          {errorText(error)}
        </Text>
      ) : null}
      <Text variant="caption" tone="secondary">
        {t("expiry.lead")}
      </Text>
      <Chips options={options} value={reminderDays} onChange={setReminderDays} />
      <Text variant="caption" tone="secondary">
        {t(vault.ports.device.platform === "web" ? "expiry.noteBrowser" : "expiry.note")}
      </Text>
      <Button
        kind="primary"
        testID="confirm"
        label={t("common:save")}
        onPress={() => save({ expiresOn, reminderDays })}
      />
      {item.expiresOn && (
        <Button kind="plain" label={t("expiry.remove")} onPress={() => save(null)} />
      )}
    </>
  );
}

export function ExpirySheet(props: ExpiryProps) {
  const { t } = useTranslation("documents");
  return (
    <Sheet sticky title={t("expiry.title")} onClose={props.onClose}>
      <ExpiryForm {...props} />
    </Sheet>
  );
}
