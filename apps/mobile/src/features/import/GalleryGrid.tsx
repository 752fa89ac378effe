import { FlashList } from "@shopify/flash-list";
import CheckCheck from "lucide-react-native/icons/check-check";
import FolderOpen from "lucide-react-native/icons/folder-open";
import { useState } from "react";
import { useWindowDimensions } from "react-native";

import { galleryPicker } from "../../device/gallery-picker";
import type { GalleryEntry } from "../../device/types";
import { Button, Empty, IconButton, Screen, Spinner, useRoom, useTranslation } from "../../kit";
import { withSystemDialog } from "../../session/engine";
import { GalleryTile } from "./GalleryTile";
import { useGalleryEntries } from "./use-gallery";

const TILE_WIDTH = 130;

interface GalleryGridProps {
  onImport: (entries: GalleryEntry[]) => Promise<void>;
}

export function GalleryGrid(props: GalleryGridProps) {
  const [folder, setFolder] = useState(0);
  const changeFolder = async () => {
    await withSystemDialog(async () => galleryPicker.changeFolder?.());
    setFolder(folder + 1);
  };
  return <FolderGrid key={folder} {...props} onChangeFolder={changeFolder} />;
}

/** "All" is kept as a flag with exceptions, so it also covers the pages that are still to come. */
const nothing = { all: false, toggled: new Set<string>() as ReadonlySet<string> };

function FolderGrid({
  onImport,
  onChangeFolder,
}: GalleryGridProps & { onChangeFolder: () => unknown }) {
  const { t } = useTranslation("import");
  const { entries, complete } = useGalleryEntries();
  const [selection, setSelection] = useState(nothing);
  const columns = Math.max(3, Math.round(useWindowDimensions().width / TILE_WIDTH));
  const isSelected = ({ id }: GalleryEntry) => selection.all !== selection.toggled.has(id);
  const selected = entries.filter(isSelected);

  const toggle = ({ id }: GalleryEntry) =>
    setSelection(({ all, toggled }) => {
      const next = new Set(toggled);
      if (!next.delete(id)) next.add(id);
      return { all, toggled: next };
    });

  const { cramped } = useRoom();
  const selectAll = {
    testID: "gallery-select-all",
    label: t(selection.all ? "gallery.selectNone" : "gallery.selectAll"),
    onPress: () => setSelection({ ...nothing, all: !selection.all }),
  };

  return (
    <Screen
      wide
      scroll={false}
      testID="gallery-screen"
      title={t("gallery.title")}
      subtitle={selected.length > 0 ? t("gallery.selected", { count: selected.length }) : undefined}
      actions={
        <>
          {cramped ? (
            <IconButton icon={CheckCheck} {...selectAll} />
          ) : (
            <Button kind="plain" {...selectAll} />
          )}
          {galleryPicker.changeFolder && (
            <IconButton
              icon={FolderOpen}
              label={t("gallery.changeFolder")}
              onPress={onChangeFolder}
            />
          )}
        </>
      }
      footer={
        <Button
          kind="primary"
          testID="gallery-import"
          label={t("gallery.import")}
          disabled={selected.length === 0 || (selection.all && !complete)}
          onPress={() => onImport(selected)}
        />
      }
    >
      <FlashList
        key={columns}
        data={entries}
        extraData={selection}
        numColumns={columns}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <GalleryTile entry={item} selected={isSelected(item)} onPress={() => toggle(item)} />
        )}
        ListEmptyComponent={
          complete ? (
            <Empty inset title={t("gallery.emptyTitle")} body={t("gallery.emptyBody")} />
          ) : (
            <Spinner />
          )
        }
      />
    </Screen>
  );
}
