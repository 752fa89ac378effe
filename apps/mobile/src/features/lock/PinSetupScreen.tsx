import Fingerprint from "lucide-react-native/icons/fingerprint-pattern";
import VenetianMask from "lucide-react-native/icons/venetian-mask";
import { useState } from "react";

import { AppError } from "@photo-vault/core";

import { confirm, useTranslation } from "../../kit";
import { getEngine, useEngine, withSystemDialog } from "../../session/engine";
import { NewPin } from "./NewPin";
import { OfferPage } from "./OfferPage";

type Step = "pin" | "biometrics" | "decoyOffer" | "decoyPin";

/** Gathers the PIN and the optional extras, and stores them in one go at the end. */
export function PinSetupScreen() {
  const { t } = useTranslation("lock");
  const engine = getEngine();
  const isReset = useEngine((state) => state.owner !== null);
  const isDemo = engine.isDemoSetup();
  const [step, setStep] = useState<Step>("pin");
  const [pin, setPin] = useState("");
  const [biometrics, setBiometrics] = useState(false);

  async function takePin(chosen: string) {
    if (isReset) return engine.setPin(chosen);
    setPin(chosen);
    const available = await engine.ports.secrets.biometric.available();
    setStep(available ? "biometrics" : "decoyOffer");
  }

  function answerBiometrics(wanted: boolean) {
    setBiometrics(wanted);
    setStep("decoyOffer");
  }

  async function finish(decoyPin: string | undefined, withBiometrics: boolean) {
    if (!withBiometrics) return engine.setPin(pin, { decoyPin });
    const biometricPrompt = t("biometrics.prompt");
    await withSystemDialog(() => engine.setPin(pin, { decoyPin, biometricPrompt })).catch(
      (error: unknown) => {
        setStep("biometrics");
        throw error;
      },
    );
  }

  async function takeDecoyPin(decoyPin: string) {
    if (decoyPin === pin) throw new AppError("pinInUse");
    const dropped = biometrics && (await confirm(t("decoy.biometrics", { returnObjects: true })));
    await finish(decoyPin, biometrics && !dropped);
  }

  switch (step) {
    case "pin":
      return (
        <NewPin
          key={step}
          testID="pin-setup"
          title={t(isReset ? "chooseNew" : "choose")}
          body={t(isDemo ? "chooseDemoBody" : "chooseBody")}
          onBack={engine.lock}
          onChosen={takePin}
        />
      );
    case "biometrics":
      return (
        <OfferPage
          key={step}
          icon={Fingerprint}
          title={t("biometrics.offer")}
          body={t("biometrics.offerBody")}
          accept={{
            label: t("turnOn"),
            testID: "use-biometrics",
            onPress: () => answerBiometrics(true),
          }}
          onSkip={() => answerBiometrics(false)}
        />
      );
    case "decoyOffer":
      return (
        <OfferPage
          key={step}
          icon={VenetianMask}
          title={t("decoy.offer")}
          body={t("decoy.offerBody")}
          accept={{
            label: t("decoy.add"),
            testID: "add-decoy",
            onPress: () => setStep("decoyPin"),
          }}
          onSkip={() => finish(undefined, biometrics)}
        />
      );
    case "decoyPin":
      return (
        <NewPin
          key={step}
          testID="pin-setup"
          title={t("decoy.choose")}
          body={t("decoy.chooseBody")}
          onBack={() => setStep("decoyOffer")}
          onChosen={takeDecoyPin}
        />
      );
  }
}
