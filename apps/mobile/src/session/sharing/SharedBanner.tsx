import { useNavigation } from "@react-navigation/native";
import Users from "lucide-react-native/icons/users";
import { StyleSheet, View } from "react-native";

import { size, space } from "@photo-vault/design";

import { Banner, useTranslation } from "../../kit";

/** Heads a vault album that is shared, and leads to what its guests see. */
export function SharedBanner({ shareId }: { shareId: string }) {
  const { t } = useTranslation("sharing");
  const navigation = useNavigation();
  const open = () => navigation.navigate("SharedAlbum", { shareId });
  return (
    <View style={styles.place}>
      <Banner
        testID="shared-banner"
        icon={Users}
        text={t("albumIsShared")}
        action={{ label: t("open"), onPress: open }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  place: { maxWidth: size.readable, paddingHorizontal: space.page, paddingBottom: space.sm },
});
