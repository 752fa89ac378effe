import ImagePlus from "lucide-react-native/icons/image-plus";
import LogOut from "lucide-react-native/icons/log-out";
import Users from "lucide-react-native/icons/users";
import { useEffect, useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@photo-vault/design";
import type { Share } from "@photo-vault/vault";

import { Button, confirm, Empty, IconButton, Screen, Spinner, useTranslation } from "../../kit";
import type { ScreenProps } from "../../navigation/routes";
import { ItemGrid, ItemSourceScope, useAlbums } from "../../session/library";
import {
  MirrorBanner,
  rowOf,
  showShareSheet,
  stopSharing,
  useSharedAlbum,
  useSharing,
} from "../../session/sharing";
import { StealthButton } from "../../session/StealthButton";
import { addItems } from "./add-items";

function MemberButton({ share, onGone }: { share: Share; onGone: () => void }) {
  const { t } = useTranslation("sharing");
  const sharing = useSharing();
  const source = useAlbums().data?.find((album) => album.share?.id === share.id);

  async function leave() {
    const question = { title: t("leaveTitle"), body: t("leaveNote"), action: t("leave") };
    if (!(await confirm({ ...question, danger: true }))) return;
    await sharing.leave(share.id);
    onGone();
  }

  if (share.role !== "owner") {
    return <IconButton icon={LogOut} testID="leave" label={t("leave")} onPress={leave} />;
  }
  if (source) {
    const manage = () => void showShareSheet(source.id);
    return <IconButton icon={Users} testID="manage-guests" label={t("guests")} onPress={manage} />;
  }
  // The vault album that it was made from has been deleted.
  const stop = () => stopSharing(sharing, share.id);
  return <IconButton icon={LogOut} testID="stop-sharing" label={t("stop")} onPress={stop} />;
}

export function SharedAlbumScreen({ route, navigation }: ScreenProps<"SharedAlbum">) {
  const { shareId } = route.params;
  const { t } = useTranslation(["sharing", "errors", "common"]);
  const sharing = useSharing();
  const { album, share, items, error } = useSharedAlbum(shareId);
  useEffect(() => void album.refresh(), [album]);

  // An owner who stops sharing needs no notice meant for guests.
  const isOwner = share?.role === "owner";
  const wasOwner = useRef(false);
  useEffect(() => {
    if (isOwner) wasOwner.current = true;
    else if (wasOwner.current && error === "notFound" && navigation.isFocused())
      navigation.goBack();
  }, [isOwner, error, navigation]);

  const rows = useMemo(() => items?.map((item) => rowOf(item, "synced")) ?? [], [items]);
  const guestNames = useMemo(
    () =>
      new Map(
        items?.flatMap(({ id, adderId, adderName }) =>
          adderId === share?.owner.id ? [] : [[id, adderName] as const],
        ),
      ),
    [items, share?.owner.id],
  );

  function renderEmpty() {
    if (error === "notFound") return <Empty inset title={t("gone")} body={t("goneHelp")} />;
    if (error) {
      const retry = { label: t("common:retry"), onPress: album.refresh };
      return <Empty inset title={t("notLoaded")} body={t(`errors:${error}`)} action={retry} />;
    }
    if (!items || !share) return <Spinner />;
    return <Empty inset title={t("empty")} body={t(`emptyHelp.${share.role}`)} />;
  }

  return (
    <Screen
      wide
      scroll={false}
      testID="shared-album"
      title={share?.name ?? t("sharedAlbum")}
      subtitle={
        share &&
        (isOwner
          ? t("guestCount", { count: share.guests.length })
          : t("from", { username: share.owner.username }))
      }
      actions={
        <>
          <StealthButton />
          {share && <MemberButton share={share} onGone={navigation.goBack} />}
        </>
      }
      footer={
        share?.role === "add" && (
          <Button
            kind="primary"
            icon={ImagePlus}
            testID="shared-add"
            label={t("addPhotos")}
            onPress={() => addItems(sharing, shareId)}
          />
        )
      }
    >
      <ItemSourceScope value={album}>
        <ItemGrid
          rows={rows}
          byMonth={false}
          noteOf={({ id }) => guestNames.get(id)}
          onOpen={({ id }) => navigation.navigate("SharedViewer", { shareId, itemId: id })}
          header={
            <View style={styles.header}>{isOwner && <MirrorBanner shareId={shareId} />}</View>
          }
          empty={renderEmpty()}
        />
      </ItemSourceScope>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.page, paddingBottom: space.sm },
});
