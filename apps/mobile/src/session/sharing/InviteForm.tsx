import { useState } from "react";

import type { GuestRole } from "@photo-vault/core";

import { Button, Chips, errorText, Field, useAction, useTranslation } from "../../kit";
import { useSharing } from "./use-sharing";

export const guestRoles = ["view", "add"] as const;

export function InviteForm({ albumId, clean }: { albumId: string; clean: boolean }) {
  const { t } = useTranslation("sharing");
  const sharing = useSharing();
  const [username, setUsername] = useState("");
  const [role, setRole] = useState<GuestRole>("view");
  const [error, setError] = useState<string | null>(null);
  const [sent, setSent] = useState(0);

  const [submit, busy] = useAction(async () => {
    try {
      await sharing.invite({ albumId, username, role, clean });
      setUsername("");
      setSent(sent + 1);
    } catch (cause) {
      setError(errorText(cause));
    }
  });

  return (
    <>
      <Field
        key={sent}
        testID="invite-username"
        label={t("username")}
        error={error}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="send"
        onChangeText={(text) => {
          setUsername(text);
          setError(null);
        }}
        onSubmitEditing={submit}
      />
      <Chips
        value={role}
        onChange={setRole}
        options={guestRoles.map((value) => ({
          value,
          label: t(`role.${value}`),
          testID: `invite-${value}`,
        }))}
      />
      <Button kind="primary" testID="invite" label={t("invite")} busy={busy} onPress={submit} />
    </>
  );
}
