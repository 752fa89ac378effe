import Lock from "lucide-react-native/icons/lock-keyhole";
import { useState } from "react";

import { Button, formatDuration, Sheet, Text, useTranslation } from "../../kit";
import { SignInPage } from "../../session/AccountPages";
import { getEngine, useEngine } from "../../session/engine";
import { Disguise } from "./disguises/Disguise";
import { PinPage } from "./PinPage";
import { useBiometricUnlock } from "./use-biometric-unlock";

function Keypad({ revealed, onForgot }: { revealed: boolean; onForgot: () => void }) {
  const { t } = useTranslation("lock");
  const waitSeconds = useEngine((state) => Math.ceil(state.waitMs / 1000));
  const biometrics = useBiometricUnlock(revealed);
  const faceDown = useEngine((state) => state.lock.faceDown);
  const waiting =
    waitSeconds > 0 ? t("wait", { time: formatDuration(waitSeconds * 1000) }) : undefined;
  return (
    <PinPage
      testID="lock-screen"
      icon={Lock}
      title={t("title")}
      body={biometrics.failure ?? (faceDown ? t("faceDown") : undefined)}
      notice={waiting}
      disabled={waiting !== undefined}
      onSubmit={getEngine().unlock}
    >
      {biometrics.enabled && (
        <Button
          kind="plain"
          label={t("biometrics.use")}
          testID="biometrics"
          onPress={biometrics.ask}
        />
      )}
      <Button kind="plain" label={t("forgot.link")} testID="forgot-pin" onPress={onForgot} />
    </PinPage>
  );
}

export function LockScreen() {
  const { t } = useTranslation("lock");
  const owner = useEngine((state) => state.owner);
  const variant = useEngine((state) => state.security.iconVariant);
  // Leaving the app locks again, which brings the disguise back and drops half a PIN.
  const locks = useEngine((state) => state.lock.count);
  const [revealedAt, setRevealedAt] = useState<number>();
  const [forgot, setForgot] = useState(false);
  const back = () => setForgot(false);

  if (forgot && owner === "account") {
    return (
      <SignInPage
        title={t("forgot.title")}
        body={t("forgot.body")}
        onBack={back}
        onSubmit={getEngine().signIn}
      />
    );
  }
  if (variant !== "default" && revealedAt !== locks) {
    return <Disguise variant={variant} onReveal={() => setRevealedAt(locks)} />;
  }
  return (
    <>
      <Keypad key={locks} revealed={variant !== "default"} onForgot={() => setForgot(true)} />
      {forgot && (
        <Sheet title={t("forgot.demoTitle")} onClose={back}>
          <Text tone="secondary">{t("forgot.demoBody")}</Text>
        </Sheet>
      )}
    </>
  );
}
