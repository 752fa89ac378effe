import { View } from "react-native";

import { stage } from "@photo-vault/design";

import { CodeScanner, requestScanner } from "../../device/CodeScanner";
import { ask, Dialog, i18n, Screen, Text, ThemeScope } from "../../kit";
import { withSystemDialog } from "../../session/engine";

const t = i18n.getFixedT(null, "chat");

/** The text of a QR code. `false` if the camera cannot be used, and null if the user goes back. */
export async function scanCode(): Promise<string | false | null> {
  if (!(await withSystemDialog(requestScanner))) return false;
  return ask<string | false>((answer) => (
    <Dialog label={t("add.scan")} onClose={() => answer(null)}>
      <ThemeScope value={stage}>
        <Screen
          title={t("add.scan")}
          scroll={false}
          onBack={() => answer(null)}
          footer={<Text tone="secondary">{t("add.scanNote")}</Text>}
        >
          <View style={{ flex: 1 }}>
            <CodeScanner onCode={answer} onFail={() => answer(false)} />
          </View>
        </Screen>
      </ThemeScope>
    </Dialog>
  ));
}
