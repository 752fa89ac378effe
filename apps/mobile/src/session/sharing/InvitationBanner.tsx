import { useNavigation } from "@react-navigation/native";
import Users from "lucide-react-native/icons/users";
import { StyleSheet, View } from "react-native";

import { space } from "@photo-vault/design";

import { Banner, useTranslation } from "../../kit";
import { useShares } from "./use-sharing";

export function InvitationBanner() {
  const { t } = useTranslation("sharing");
  const navigation = useNavigation();
  const count = useShares().shares?.filter(({ status }) => status === "invited").length ?? 0;
  if (count === 0) return null;
  return (
    <View style={styles.place}>
      <Banner
        testID="invitation-banner"
        icon={Users}
        text={t("invitationsWaiting", { count })}
        action={{ label: t("view"), onPress: () => navigation.navigate("SharedAlbums") }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ place: { paddingBottom: space.md } });
