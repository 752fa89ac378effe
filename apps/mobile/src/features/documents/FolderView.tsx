import { StackActions, useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Folder from "lucide-react-native/icons/folder";
import Plus from "lucide-react-native/icons/plus";
import { useMemo } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@photo-vault/design";
import { builtInAlbums, filesIn } from "@photo-vault/vault";
import type { AlbumOverview } from "@photo-vault/vault";

import {
  Empty,
  errorText,
  IconButton,
  LinkRow,
  Rows,
  Screen,
  Text,
  useTranslation,
} from "../../kit";
import { useVault } from "../../session/engine";
import {
  albumName,
  ItemActionBar,
  showMenu,
  useAlbums,
  useLibrary,
  useSelection,
} from "../../session/library";
import { FileRow } from "./FileRow";
import { addFiles, addMenu, folderMenu } from "./menus";

interface FolderViewProps {
  albumId: string;
  title: string;
  /** One of the user's own, which can be renamed, moved and deleted. */
  folder?: AlbumOverview;
  /** Above the folders and files. */
  children?: ReactNode;
  testID: string;
}

export function FolderView({ albumId, title, folder, children, testID }: FolderViewProps) {
  const { t } = useTranslation(["documents", "vault", "common"]);
  const navigation = useNavigation();
  const context = { vault: useVault(), navigation, albumId };
  const { data: all = [] } = useAlbums("documents");
  const { data: files, error } = useLibrary(albumId, (vault) => filesIn(vault, albumId));
  // Reversed, because the actions expect the newest first and a PDF's pages then follow this list.
  const selection = useSelection(
    useMemo(() => files?.map(({ row }) => row).reverse() ?? [], [files]),
  );
  const parentId = albumId === builtInAlbums.documents ? null : albumId;
  const folders = all.filter((each) => each.name !== null && each.parentId === parentId);
  const hasFiles = files !== undefined && files.length > 0;

  function toggle(id: string) {
    const ids = new Set(selection.ids);
    if (!ids.delete(id)) ids.add(id);
    selection.select(ids);
  }

  const actions = (
    <>
      {hasFiles && (
        <IconButton
          icon={CircleCheck}
          testID="select"
          label={t("vault:select")}
          onPress={selection.begin}
        />
      )}
      <IconButton
        icon={Plus}
        testID="add"
        label={t("vault:add")}
        onPress={() => showMenu(t("vault:add"), addMenu, context)}
      />
      {folder && (
        <IconButton
          icon={Ellipsis}
          testID="album-more"
          label={t("common:more")}
          onPress={() => showMenu(title, folderMenu, { ...context, album: folder })}
        />
      )}
    </>
  );

  const header = (
    <View style={styles.header}>
      {children}
      {folders.length > 0 && (
        <Rows title={t("folders")}>
          {folders.map((each) => (
            <LinkRow
              key={each.id}
              icon={Folder}
              testID="folder-row"
              label={albumName(each)}
              value={t("vault:items", { count: each.total })}
              onPress={() => navigation.dispatch(StackActions.push("Folder", { albumId: each.id }))}
            />
          ))}
        </Rows>
      )}
      {hasFiles && (children || folders.length > 0) ? (
        <Text variant="overline" tone="secondary" role="heading">
          {t("files")}
        </Text>
      ) : null}
    </View>
  );

  function renderEmpty() {
    if (error) return <Empty inset title={errorText(error)} />;
    if (!files || folders.length > 0) return null;
    const action = { label: t("addFiles"), testID: "add-files", onPress: () => addFiles(context) };
    const body = t(albumId === builtInAlbums.idWallet ? "emptyWalletHelp" : "emptyHelp");
    return <Empty inset title={t("empty")} body={body} action={action} />;
  }

  return (
    <Screen
      scroll={false}
      testID={testID}
      title={title}
      actions={actions}
      footer={selection.ids && <ItemActionBar rows={selection.chosen} onDone={selection.end} />}
      {...selection.header}
    >
      <FlashList
        data={files}
        extraData={selection.ids}
        keyExtractor={({ row }) => row.id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmpty()}
        renderItem={({ item: { item } }) => (
          <FileRow
            item={item}
            selected={selection.ids?.has(item.id)}
            onLongPress={() => toggle(item.id)}
            onPress={() =>
              selection.ids ? toggle(item.id) : navigation.navigate("Document", { itemId: item.id })
            }
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg, paddingHorizontal: space.page, paddingVertical: space.sm },
});
