import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import RectangleEllipsis from "lucide-react-native/icons/rectangle-ellipsis";
import UserRoundX from "lucide-react-native/icons/user-round-x";

import { checkIn, countUnsynced, signOut } from "@photo-vault/vault";

import { confirm, LinkRow, Rows, Screen, useTranslation, ValueRow } from "../../kit";
import type { ScreenProps } from "../../navigation/routes";
import { getEngine, unlessLocked, useEngine, useSession } from "../../session/engine";

function SignOutRow() {
  const { t } = useTranslation("account");
  const { slot } = useSession();

  async function ask() {
    const { link, state, wipe } = getEngine();
    const reached = await unlessLocked(checkIn(link));
    const { items, changes } = await countUnsynced(slot);
    const { hasDecoy, hasKeptDemo } = state.getState();
    const warnings = [
      items > 0 && t("signOut.items", { count: items }),
      changes > 0 && t("signOut.changes"),
      hasDecoy && t("signOut.decoy"),
      hasKeptDemo && t("signOut.demo"),
      !reached && t("signOut.unreached"),
    ].filter(Boolean);
    const agreed = await confirm({
      title: t("signOut.question"),
      body: [...warnings, t("signOut.body")].join("\n\n"),
      action: t("signOut.action"),
      danger: true,
    });
    if (!agreed) return;
    await signOut(link);
    await wipe();
  }

  return (
    <LinkRow danger icon={LogOut} label={t("signOut.action")} testID="sign-out" onPress={ask} />
  );
}

export function AccountScreen({ navigation }: ScreenProps<"Account">) {
  const { t } = useTranslation(["account", "welcome"]);
  const profile = useEngine((state) => state.profile);
  return (
    <Screen title={t("title")} testID="account-screen">
      <Rows note={t("emailHidden")}>
        <ValueRow label={t("welcome:username")} value={profile?.username} />
        <ValueRow label={t("welcome:email")} value={profile?.email} />
      </Rows>
      <Rows>
        <LinkRow
          icon={RectangleEllipsis}
          label={t("password.change")}
          testID="change-password"
          onPress={() => navigation.navigate("ChangePassword")}
        />
        <LinkRow
          icon={KeyRound}
          label={t("recovery.title")}
          testID="recovery-key"
          onPress={() => navigation.navigate("RecoveryKey")}
        />
      </Rows>
      <Rows>
        <SignOutRow />
        <LinkRow
          danger
          icon={UserRoundX}
          label={t("delete.title")}
          testID="delete-account"
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </Rows>
    </Screen>
  );
}
