import User from "lucide-react-native/icons/user";

import type { Share } from "@photo-vault/vault";

import { chooseOption, confirm, LinkRow, Rows, useTranslation } from "../../kit";
import { guestRoles } from "./InviteForm";
import { useSharing } from "./use-sharing";

interface GuestRowsProps {
  albumId: string;
  share: Share;
  /** Runs a change and shows its failure inside the sheet. */
  attempt: (change: () => Promise<unknown>) => Promise<void>;
}

export function GuestRows({ albumId, share, attempt }: GuestRowsProps) {
  const { t } = useTranslation("sharing");
  const sharing = useSharing();

  async function manage({ id, username, role }: Share["guests"][number]) {
    const choice = await chooseOption<typeof role | "remove">({
      title: username,
      selected: role,
      options: [
        ...guestRoles.map((value) => ({ value, label: t(`role.${value}`) })),
        { value: "remove", label: t("removeGuest"), danger: true, testID: "remove-guest" },
      ],
    });
    if (choice === null || choice === role) return;
    if (choice !== "remove") return sharing.invite({ albumId, username, role: choice });
    const question = { title: t("removeGuestTitle", { username }), body: t("removeGuestNote") };
    if (await confirm({ ...question, action: t("remove"), danger: true })) {
      await sharing.removeGuest(share.id, id);
    }
  }

  if (share.guests.length === 0) return null;
  return (
    <Rows title={t("guests")}>
      {share.guests.map((guest) => (
        <LinkRow
          key={guest.id}
          testID="guest-row"
          icon={User}
          label={guest.username}
          detail={guest.status === "invited" ? t("notAccepted") : undefined}
          value={t(`role.${guest.role}`)}
          onPress={() => attempt(() => manage(guest))}
        />
      ))}
    </Rows>
  );
}
