import Smartphone from "lucide-react-native/icons/smartphone";
import Vibrate from "lucide-react-native/icons/vibrate";
import { View } from "react-native";
import { useStore } from "zustand";

import { space } from "@photo-vault/design";
import { shakeActions } from "@photo-vault/vault";

import {
  chooseOption,
  LinkRow,
  makeStyles,
  ProgressBar,
  Rows,
  SwitchRow,
  Text,
  useTranslation,
} from "../../../kit";
import { getEngine, useEngine } from "../../../session/engine";
import { MotionBanner, useMotionAccess } from "../../../session/MotionBanner";

/** Shows what the lock itself sees. It is no rehearsal: the vault really locks. */
function TryIt() {
  const styles = useStyles();
  const { t } = useTranslation("security");
  const { pose, progress } = useStore(getEngine().motion);
  if (pose === "off") return null;
  return (
    <View style={styles.tryIt}>
      <View style={styles.heading}>
        <Text variant="strong">{t("faceDown.try")}</Text>
        <Text tone={pose === "silent" ? "warning" : "secondary"} testID="pose" aria-live="polite">
          {t(`faceDown.poses.${pose}`)}
        </Text>
      </View>
      <ProgressBar value={progress} label={t("faceDown.title")} />
      <Text variant="caption" tone="secondary">
        {t("faceDown.tryBody")}
      </Text>
    </View>
  );
}

export function MotionRows() {
  const { t } = useTranslation("security");
  const { faceDownLock, shakeAction } = useEngine((state) => state.security);
  const hasDecoy = useEngine((state) => state.hasDecoy);
  const { setSecurity } = getEngine();
  const access = useMotionAccess();
  const missing = access === "unavailable" || access === "needsPermission";

  async function chooseShake() {
    const options = shakeActions.map((value) => ({
      value,
      label: t(`shake.actions.${value}`),
      detail: value === "decoy" && !hasDecoy ? t("shake.noDecoy") : undefined,
      testID: `shake-${value}`,
    }));
    const question = { title: t("shake.title"), body: t("shake.body"), options };
    const chosen = await chooseOption({ ...question, selected: shakeAction });
    if (chosen) await setSecurity({ shakeAction: chosen });
  }

  return (
    <>
      <MotionBanner />
      <Rows title={t("quickLock")} note={access === "unavailable" ? t("noSensor") : undefined}>
        <SwitchRow
          icon={Smartphone}
          label={t("faceDown.title")}
          on={faceDownLock}
          testID="setting-face-down"
          onChange={(on) => setSecurity({ faceDownLock: on })}
        />
        {faceDownLock && !missing && <TryIt />}
        <LinkRow
          icon={Vibrate}
          label={t("shake.title")}
          value={t(`shake.actions.${shakeAction}`)}
          testID="setting-shake"
          onPress={chooseShake}
        />
      </Rows>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  tryIt: {
    gap: space.sm,
    margin: space.md,
    marginTop: 0,
    padding: space.md,
    borderRadius: space.sm,
    backgroundColor: colors.page,
  },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.md,
  },
}));
