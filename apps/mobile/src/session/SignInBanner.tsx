import { useNavigation } from "@react-navigation/native";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { View } from "react-native";
import type { ViewStyle } from "react-native";
import { useStore } from "zustand";

import { Banner, useTranslation } from "../kit";
import { getEngine, useSession } from "./engine";

/** Shows while the server refuses this device's tokens without having signed it out. */
export function SignInBanner({ style }: { style?: ViewStyle }) {
  const { t } = useTranslation("welcome");
  const navigation = useNavigation();
  const needed = useStore(getEngine().link.status, ({ standing }) => standing === "signInNeeded");
  if (useSession().kind !== "account" || !needed) return null;
  return (
    <View style={style}>
      <Banner
        tone="warning"
        icon={CloudOff}
        text={t("again.banner")}
        action={{
          label: t("signIn"),
          testID: "sign-in-again",
          onPress: () => navigation.navigate("SignInAgain"),
        }}
      />
    </View>
  );
}
