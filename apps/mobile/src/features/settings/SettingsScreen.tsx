import { Rows, Screen, useTranslation } from "../../kit";
import { useSession } from "../../session/engine";
import { SignInBanner } from "../../session/SignInBanner";
import { AccountRows } from "./AccountRows";
import { LanguageRow, ThemeRow } from "./AppearanceRows";
import { DemoRows } from "./DemoRows";
import { NotificationRows } from "./NotificationRows";
import { OffloadRows } from "./OffloadRows";
import { PrivacyRows } from "./PrivacyRows";

export function SettingsScreen() {
  const { t } = useTranslation("settings");
  const { kind } = useSession();

  // The decoy offers the theme and nothing else.
  if (kind === "decoy") {
    return (
      <Screen title={t("title")} testID="settings-screen">
        <Rows title={t("appearance")}>
          <ThemeRow />
        </Rows>
      </Screen>
    );
  }

  return (
    <Screen title={t("title")} testID="settings-screen">
      <SignInBanner />
      <DemoRows />
      <AccountRows />
      <PrivacyRows />
      <OffloadRows />
      <NotificationRows />
      <Rows title={t("appearance")}>
        <ThemeRow />
        <LanguageRow />
      </Rows>
    </Screen>
  );
}
