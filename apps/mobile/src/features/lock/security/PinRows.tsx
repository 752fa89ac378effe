import { useNavigation } from "@react-navigation/native";
import Fingerprint from "lucide-react-native/icons/fingerprint-pattern";
import KeyRound from "lucide-react-native/icons/key-round";
import VenetianMask from "lucide-react-native/icons/venetian-mask";
import { useEffect, useState } from "react";

import {
  chooseOption,
  confirm,
  LinkRow,
  Rows,
  showStatus,
  SwitchRow,
  useTranslation,
} from "../../../kit";
import { authenticate } from "../../../session/authenticate";
import { getEngine, useEngine, withSystemDialog } from "../../../session/engine";

function BiometricsRow() {
  const { t } = useTranslation(["security", "lock"]);
  const engine = getEngine();
  const on = useEngine((state) => state.biometrics);
  const hasDecoy = useEngine((state) => state.hasDecoy);
  const [available, setAvailable] = useState(true);
  useEffect(() => {
    engine.ports.secrets.biometric.available().then(setAvailable, () => setAvailable(false));
  }, [engine]);

  async function change(wanted: boolean) {
    if (!wanted) return engine.disableBiometrics();
    if (!(await authenticate(hasDecoy ? t("lock:decoy.biometrics.body") : undefined))) return;
    await withSystemDialog(() => engine.enableBiometrics(t("lock:biometrics.prompt")));
  }

  const why = engine.ports.device.platform === "web" ? "notInBrowser" : "biometrics.notEnrolled";
  return (
    <SwitchRow
      icon={Fingerprint}
      label={t("biometrics.title")}
      detail={available ? undefined : t(why)}
      on={on}
      disabled={!available && !on}
      testID="setting-biometrics"
      onChange={change}
    />
  );
}

export function PinRows() {
  const { t } = useTranslation("security");
  const navigation = useNavigation();
  const hasDecoy = useEngine((state) => state.hasDecoy);

  // Whoever finds the vault open must not be able to change the ways in.
  async function choosePin(which: "real" | "decoy") {
    if (await authenticate(t("pin.confirm"))) navigation.navigate("ChoosePin", { which });
  }

  async function editDecoy() {
    const choice = await chooseOption({
      title: t("decoy.title"),
      options: [
        { value: "change", label: t("pin.change"), testID: "decoy-change" },
        { value: "off", label: t("decoy.turnOff"), danger: true, testID: "decoy-off" },
      ],
    });
    if (choice === "change") await choosePin("decoy");
    if (choice !== "off") return;
    const question = {
      title: t("decoy.offTitle"),
      body: t("decoy.offBody"),
      action: t("decoy.turnOff"),
    };
    if (!(await confirm(question)) || !(await authenticate(t("pin.confirm")))) return;
    await getEngine().setDecoyPin(null);
    showStatus(t("decoy.turnedOff"));
  }

  return (
    <Rows title={t("unlocking")}>
      <LinkRow
        icon={KeyRound}
        label={t("pin.change")}
        testID="change-pin"
        onPress={() => choosePin("real")}
      />
      <BiometricsRow />
      <LinkRow
        icon={VenetianMask}
        label={t("decoy.title")}
        detail={t("decoy.detail")}
        value={t(hasDecoy ? "on" : "off")}
        testID="setting-decoy"
        onPress={() => (hasDecoy ? editDecoy() : choosePin("decoy"))}
      />
    </Rows>
  );
}
