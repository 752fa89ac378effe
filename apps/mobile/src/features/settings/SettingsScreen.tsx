import { Rows, Screen, useTranslation } from "../../kit";
import { useSession } from "../../session/engine";
import { LanguageRow, ThemeRow } from "./AppearanceRows";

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
      <Rows title={t("appearance")}>
        <ThemeRow />
        <LanguageRow />
      </Rows>
    </Screen>
  );
}
