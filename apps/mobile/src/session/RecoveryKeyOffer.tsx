import { useNavigation } from "@react-navigation/native";
import KeyRound from "lucide-react-native/icons/key-round";
import { View } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";

import { accountRoutes } from "@photo-vault/core";

import { Banner, useTranslation } from "../kit";
import { useSession } from "./engine";
import { useAccount, useServer } from "./use-server";

interface OfferProps {
  style?: StyleProp<ViewStyle>;
}

function Offer({ style }: OfferProps) {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const { api } = useAccount();
  const { data } = useServer(() => api.call(accountRoutes.me, {}));
  if (!data?.unsavedRecoveryKey) return null;
  return (
    <View style={style}>
      <Banner
        icon={KeyRound}
        text={t("recovery.offer")}
        action={{
          label: t("recovery.offerAction"),
          testID: "recovery-offer",
          onPress: () => navigation.navigate("RecoveryKey"),
        }}
      />
    </View>
  );
}

/** Leads to the recovery key until the user has saved it, on this device or another. */
export function RecoveryKeyOffer(props: OfferProps) {
  return useSession().account ? <Offer {...props} /> : null;
}
