import { useEffect, useState } from "react";
import { AppState, Keyboard, StyleSheet, View } from "react-native";

import { recordIntruder } from "@photo-vault/vault";
import type { IncomingFile } from "@photo-vault/vault";

import { appIcon } from "../../device/app-icon";
import { screenCapture } from "../../device/screen-capture";
import { SilentCamera } from "../../device/SilentCamera";
import { useTheme, useTranslation } from "../../kit";
import { getEngine, useEngine } from "../../session/engine";
import { useCaptureBlock } from "../../session/use-capture-block";

/** Tells the engine when the app leaves the front, and hides the app from the switcher. */
function Cover() {
  const { colors } = useTheme();
  const covered = useEngine((state) => state.covered);

  useEffect(() => {
    // Our own cover below does not depend on it.
    screenCapture.hideFromSwitcher().catch(() => {});
    const subscription = AppState.addEventListener("change", (state) => {
      getEngine().setPresence(state === "active" || state === "background" ? state : "inactive");
    });
    return () => subscription?.remove();
  }, []);

  if (!covered) return null;
  return (
    <View testID="cover" style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]} />
  );
}

function ScreenshotBlock() {
  useCaptureBlock();
  return null;
}

/** Outside the Lock screen, so that the right PIN a moment later does not cancel the photo. */
function IntruderWatch() {
  const [shooting, setShooting] = useState(false);
  useEffect(() => getEngine().onIntruder(() => setShooting(true)), []);

  async function keep(photo: IncomingFile | null) {
    setShooting(false);
    const slot = await getEngine().mainSlot();
    await (slot ? recordIntruder(slot, photo) : photo?.release?.());
  }

  // Whoever holds the phone must not learn of it, so a failure says nothing.
  return shooting && <SilentCamera onShot={(photo) => void keep(photo).catch(() => {})} />;
}

/** What guards the app in every phase. It is drawn above all screens and sheets. */
export function Defences() {
  const { t } = useTranslation("disguise");
  const screenshotBlock = useEngine((state) => state.security.screenshotBlock);
  const variant = useEngine((state) => state.security.iconVariant);
  const locks = useEngine((state) => state.lock.count);

  // A phone's keyboard would stay up, with suggestions from what was being typed.
  useEffect(() => {
    if (locks > 0) Keyboard.dismiss();
  }, [locks]);

  // The icon follows the setting, through a wipe too. What fails is tried again at the next launch.
  useEffect(() => {
    appIcon.show(variant, t(`names.${variant}`)).catch(() => {});
  }, [variant, t]);

  return (
    <>
      {screenshotBlock && <ScreenshotBlock />}
      <IntruderWatch />
      <Cover />
    </>
  );
}
