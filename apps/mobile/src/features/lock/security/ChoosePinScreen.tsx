import { confirm, showStatus, useTranslation } from "../../../kit";
import type { ScreenProps } from "../../../navigation/routes";
import { getEngine, useEngine } from "../../../session/engine";
import { NewPin } from "../NewPin";

export function ChoosePinScreen({ navigation, route }: ScreenProps<"ChoosePin">) {
  const { t } = useTranslation(["lock", "security"]);
  const engine = getEngine();
  const isDemo = useEngine((state) => state.owner === "demo");

  async function changePin(pin: string) {
    await engine.changePin(pin);
    navigation.goBack();
    showStatus(t("security:pin.changed"));
  }

  async function setDecoyPin(pin: string) {
    await engine.setDecoyPin(pin);
    const { biometrics } = engine.state.getState();
    if (biometrics && (await confirm(t("decoy.biometrics", { returnObjects: true })))) {
      await engine.disableBiometrics();
    }
    navigation.goBack();
    showStatus(t("security:decoy.set"));
  }

  const page =
    route.params.which === "real"
      ? {
          title: t("chooseNew"),
          body: t(isDemo ? "chooseDemoBody" : "chooseBody"),
          onChosen: changePin,
        }
      : { title: t("decoy.choose"), body: t("decoy.chooseBody"), onChosen: setDecoyPin };
  return <NewPin {...page} testID="choose-pin" onBack={navigation.goBack} />;
}
