import Images from "lucide-react-native/icons/images";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@photo-vault/design";
import type { Share } from "@photo-vault/vault";

import { Banner, Button, Empty, LinkRow, Rows, Screen, Spinner, useTranslation } from "../../kit";
import type { ScreenProps } from "../../navigation/routes";
import { useShares, useSharing } from "../../session/sharing";

function Invitation({ share }: { share: Share }) {
  const { t } = useTranslation(["sharing", "errors"]);
  const sharing = useSharing();
  const { id, name, owner, problem, role } = share;
  const invitation = t(role === "add" ? "invitedToAdd" : "invitedToView", {
    username: owner.username,
  });
  return (
    <Banner
      testID="invitation"
      icon={problem ? TriangleAlert : Images}
      tone={problem ? "warning" : "secondary"}
      title={name ?? owner.username}
      text={problem ? t(`errors:${problem}`) : invitation}
    >
      <View style={styles.answers}>
        {!problem && (
          <Button testID="accept" label={t("accept")} onPress={() => sharing.accept(id)} />
        )}
        <Button
          kind="plain"
          testID="decline"
          label={t("decline")}
          onPress={() => sharing.leave(id)}
        />
      </View>
    </Banner>
  );
}

export function SharedAlbumsScreen({ navigation }: ScreenProps<"SharedAlbums">) {
  const { t } = useTranslation(["sharing", "errors", "vault", "common"]);
  const { reloadList } = useSharing();
  const { shares, error } = useShares();
  useEffect(() => void reloadList().catch(() => {}), [reloadList]);

  const joined = shares?.filter(({ status }) => status === "active") ?? [];
  const groups = [
    { title: t("withYou"), members: joined.filter(({ role }) => role !== "owner") },
    { title: t("byYou"), members: joined.filter(({ role }) => role === "owner") },
  ].filter(({ members }) => members.length > 0);

  return (
    <Screen title={t("title")} testID="shared-albums">
      {error && (
        <Banner
          tone="warning"
          text={t(`errors:${error}`)}
          action={{ label: t("common:retry"), onPress: reloadList }}
        />
      )}
      {!shares && !error && <Spinner />}
      {shares?.length === 0 && <Empty title={t("none")} body={t("noneHelp")} />}
      {shares
        ?.filter(({ status }) => status === "invited")
        .map((share) => (
          <Invitation key={share.id} share={share} />
        ))}
      {groups.map(({ title, members }) => (
        <Rows key={title} title={title}>
          {members.map(({ id, name, role, owner, guests, itemCount }) => (
            <LinkRow
              key={id}
              testID="shared-album-row"
              icon={Images}
              label={name ?? t("unreadable")}
              detail={
                role === "owner"
                  ? t("guestCount", { count: guests.length })
                  : t("from", { username: owner.username })
              }
              value={t("vault:items", { count: itemCount })}
              onPress={() => navigation.navigate("SharedAlbum", { shareId: id })}
            />
          ))}
        </Rows>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: "row", flexWrap: "wrap", gap: space.sm, paddingTop: space.sm },
});
