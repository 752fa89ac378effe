import Smartphone from "lucide-react-native/icons/smartphone";
import { useEffect, useState } from "react";
import { View } from "react-native";
import type { ViewStyle } from "react-native";
import { useStore } from "zustand";

import { AppError } from "@photo-vault/core";
import type { MotionAccess } from "@photo-vault/vault";

import { Banner, useTranslation } from "../kit";
import { getEngine } from "./engine";

/** Undefined until the device has answered. Samples that arrive settle it, whatever was said. */
export function useMotionAccess(wanted = true): MotionAccess | undefined {
  const { motion, ports } = getEngine();
  const heard = useStore(motion, ({ pose }) => !["off", "waiting", "silent"].includes(pose));
  const [access, setAccess] = useState<MotionAccess>();
  useEffect(() => {
    if (wanted && !heard) ports.motion.access().then(setAccess, () => setAccess("unavailable"));
  }, [ports, wanted, heard]);
  return heard ? "granted" : access;
}

/** Safari gives no samples until it has been asked from a tap, so a lock that is on would not work. */
export function MotionBanner({ style }: { style?: ViewStyle }) {
  const { t } = useTranslation("security");
  const { motion, ports } = getEngine();
  const wanted = useStore(motion, ({ pose }) => pose !== "off");
  if (useMotionAccess(wanted) !== "needsPermission" || !wanted) return null;

  async function allow() {
    if ((await ports.motion.request()) !== "granted") throw new AppError("noPermission");
  }

  return (
    <View style={style}>
      <Banner
        tone="warning"
        icon={Smartphone}
        text={t("needsPermission")}
        action={{ label: t("allow"), testID: "allow-motion", onPress: allow }}
      />
    </View>
  );
}
