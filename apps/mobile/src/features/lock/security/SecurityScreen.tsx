import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import ScreenShareOff from "lucide-react-native/icons/screen-share-off";
import Shapes from "lucide-react-native/icons/shapes";
import { Image, StyleSheet } from "react-native";

import { AppError } from "@photo-vault/core";
import { radius } from "@photo-vault/design";
import { iconVariants } from "@photo-vault/vault";

import { iconPictures } from "../../../device/icon-pictures";
import { screenCapture } from "../../../device/screen-capture";
import { requestSilentCamera } from "../../../device/SilentCamera";
import {
  chooseOption,
  confirm,
  LinkRow,
  Rows,
  Screen,
  SwitchRow,
  useTranslation,
} from "../../../kit";
import type { ScreenProps } from "../../../navigation/routes";
import { getEngine, useEngine, withSystemDialog } from "../../../session/engine";
import { MotionRows } from "./MotionRows";
import { PinRows } from "./PinRows";

function DisguiseRow() {
  const { t } = useTranslation(["security", "disguise"]);
  const selected = useEngine((state) => state.security.iconVariant);
  const { ports, setSecurity } = getEngine();

  async function choose() {
    const options = iconVariants.map((value) => ({
      value,
      label: t(`disguise:names.${value}`),
      leading: <Image aria-hidden source={iconPictures[value]} style={styles.icon} />,
      testID: `disguise-option-${value}`,
    }));
    const body = t(`disguise.on.${ports.device.platform}`);
    const iconVariant = await chooseOption({ title: t("disguise.title"), body, options, selected });
    if (!iconVariant || iconVariant === selected) return;
    // Someone who does not know this could never get back in.
    const wayIn = {
      title: t("disguise.wayIn"),
      body: t("disguise.wayInBody"),
      action: t("disguise.use"),
    };
    if (iconVariant === "default" || (await confirm(wayIn))) await setSecurity({ iconVariant });
  }

  return (
    <LinkRow
      icon={Shapes}
      label={t("disguise.title")}
      value={selected === "default" ? t("off") : t(`disguise:names.${selected}`)}
      testID="setting-disguise"
      onPress={() => choose()}
    />
  );
}

export function SecurityScreen({ navigation }: ScreenProps<"Security">) {
  const { t } = useTranslation("security");
  const security = useEngine((state) => state.security);
  const { setSecurity } = getEngine();

  async function setIntruderPhoto(intruderPhoto: boolean) {
    if (intruderPhoto && !(await withSystemDialog(requestSilentCamera)))
      throw new AppError("noPermission");
    await setSecurity({ intruderPhoto });
  }

  return (
    <Screen title={t("title")} testID="security-screen">
      <MotionRows />
      <PinRows />
      <Rows title={t("intruders.group")}>
        <SwitchRow
          icon={Camera}
          label={t("intruders.photo")}
          detail={t("intruders.photoDetail")}
          on={security.intruderPhoto}
          testID="setting-intruder-photo"
          onChange={setIntruderPhoto}
        />
        <LinkRow
          icon={Images}
          label={t("intruders.log")}
          testID="intruder-log"
          onPress={() => navigation.navigate("IntruderLog")}
        />
      </Rows>
      <Rows title={t("outOfSight")}>
        <SwitchRow
          icon={ScreenShareOff}
          label={t("screenshots.title")}
          detail={screenCapture.canBlock ? undefined : t("notInBrowser")}
          on={screenCapture.canBlock && security.screenshotBlock}
          disabled={!screenCapture.canBlock}
          testID="setting-screenshot-block"
          onChange={(screenshotBlock) => setSecurity({ screenshotBlock })}
        />
        <DisguiseRow />
      </Rows>
    </Screen>
  );
}

const styles = StyleSheet.create({ icon: { width: 32, height: 32, borderRadius: radius.control } });
