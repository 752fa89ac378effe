import { useMemo, useState } from "react";

import type { AlbumOverview, ItemType, Section } from "@photo-vault/vault";

import {
  ask,
  Button,
  Chips,
  Empty,
  errorText,
  Dialog,
  Screen,
  showStatus,
  useTranslation,
} from "../../kit";
import { albumName } from "./album-names";
import { ItemGrid } from "./ItemGrid";
import { useAlbums, useItemList } from "./use-library";

interface ItemQuestion {
  title: string;
  /** The label of the button that confirms. */
  action: string;
  section?: Section;
  types?: readonly ItemType[];
  min?: number;
  /** With 1, a tap answers at once. */
  max?: number;
}

type PickerProps = ItemQuestion & { answer: (ids: string[] | null) => void };

function Picker({ albums, ...props }: PickerProps & { albums: AlbumOverview[] }) {
  const { title, action, types, min = 1, max = Infinity, answer } = props;
  const { t } = useTranslation("vault");
  const [albumId, setAlbumId] = useState<string | null>(null);
  const [selected, setSelected] = useState(new Set<string>());
  const filled = albums.filter((album) => album.count > 0);
  const list = useItemList({ albumIds: albumId ? [albumId] : filled.map(({ id }) => id) });
  const rows = useMemo(
    () => (list.rows ?? []).filter((row) => !types || types.includes(row.type)),
    [list.rows, types],
  );
  const select = (ids: Set<string>) =>
    ids.size > max ? showStatus(t("picker.atMost", { count: max })) : setSelected(ids);
  const single = max === 1;
  return (
    <Screen
      wide
      scroll={false}
      testID="item-picker"
      title={title}
      subtitle={selected.size > 0 ? t("selected", { count: selected.size }) : undefined}
      onBack={() => answer(null)}
      footer={
        !single && (
          <Button
            kind="primary"
            testID="picker-done"
            label={action}
            disabled={selected.size < min}
            onPress={() => answer([...selected])}
          />
        )
      }
    >
      {filled.length > 1 && (
        <Chips
          inset
          value={albumId}
          onChange={setAlbumId}
          options={[
            { value: null, label: t("filter.all") },
            ...filled.map((album) => ({ value: album.id, label: albumName(album) })),
          ]}
        />
      )}
      <ItemGrid
        key={albumId}
        rows={rows}
        selected={single ? null : selected}
        onSelect={single ? undefined : select}
        onOpen={({ id }) => answer([id])}
        empty={
          list.complete ? (
            <Empty inset title={t("picker.empty")} body={t("picker.emptyHelp")} />
          ) : null
        }
      />
    </Screen>
  );
}

function PickerSheet(props: PickerProps) {
  const { data: albums, error } = useAlbums(props.section);
  const close = () => props.answer(null);
  return (
    <Dialog label={props.title} onClose={close}>
      {albums ? (
        <Picker {...props} albums={albums} />
      ) : (
        <Screen title={props.title} onBack={close}>
          {error ? <Empty title={errorText(error)} /> : null}
        </Screen>
      )}
    </Dialog>
  );
}

/** Lets the user choose items, in the order tapped. Protected and deleted items are never shown. */
export const pickItems = (question: ItemQuestion): Promise<string[] | null> =>
  ask<string[]>((answer) => <PickerSheet {...question} answer={answer} />);
