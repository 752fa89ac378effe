import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Pencil from "lucide-react-native/icons/pencil";
import { useEffect, useState } from "react";

import { isProtected, renameFile, sizeOf } from "@photo-vault/vault";
import type { Item } from "@photo-vault/vault";

import {
  Empty,
  errorText,
  formatBytes,
  IconButton,
  LinkRow,
  prompt,
  Rows,
  Screen,
  useFocused,
  useTranslation,
} from "../../kit";
import type { ScreenProps } from "../../navigation/routes";
import { useVault } from "../../session/engine";
import { ItemActionBar, SyncBanner, troubleOf, useLibrary } from "../../session/library";
import { Contents } from "./Contents";
import { expiryText } from "./expiry-text";
import { ExpirySheet } from "./ExpirySheet";
import { ReminderBanner } from "./ReminderBanner";

export function DocumentScreen({ route, navigation }: ScreenProps<"Document">) {
  const { itemId } = route.params;
  const { t } = useTranslation(["documents", "vault", "common"]);
  const vault = useVault();
  const focused = useFocused();
  const [editing, setEditing] = useState(false);
  const [pages, setPages] = useState<{ page: number; total: number }>();
  const [openedIn, setOpenedIn] = useState<string>();
  const { data, error } = useLibrary(itemId, async ({ items, records }) => {
    const [[row], [item]] = await Promise.all([items.rows([itemId]), records.read<Item>([itemId])]);
    return row && item?.deletedAt === null ? { row, item } : null;
  });

  // An item that is moved into a protected album must not stay on show outside it.
  const albumId = data?.item.albumId;
  if (albumId && !openedIn) setOpenedIn(albumId);
  const isGone =
    data === null || Boolean(albumId && openedIn && albumId !== openedIn && isProtected(albumId));
  useEffect(() => {
    if (isGone && focused) navigation.goBack();
  }, [isGone, focused, navigation]);

  if (!data || isGone) return <Screen>{error ? <Empty title={errorText(error)} /> : null}</Screen>;

  const { item, row } = data;
  const trouble = troubleOf(row);
  const rename = () =>
    prompt({
      title: t("vault:rename"),
      label: t("vault:name"),
      action: t("common:save"),
      initial: item.name,
      submit: (name) => renameFile(vault, item, name),
    });

  return (
    <Screen
      wide
      scroll={false}
      testID="document-screen"
      title={item.name}
      subtitle={pages ? t("pageOf", pages) : formatBytes(sizeOf(item))}
      actions={
        <IconButton icon={Pencil} testID="rename" label={t("vault:rename")} onPress={rename} />
      }
      footer={
        <>
          {trouble && <SyncBanner trouble={trouble} count={1} />}
          {item.expiresOn && <ReminderBanner />}
          <Rows>
            <LinkRow
              icon={CalendarClock}
              testID="expiry"
              label={
                item.expiresOn
                  ? expiryText(item.expiresOn, vault.ports.clock.now())
                  : t("expiry.add")
              }
              onPress={() => setEditing(true)}
            />
          </Rows>
          <ItemActionBar rows={[row]} />
        </>
      }
    >
      <Contents item={item} onPage={(page, total) => setPages({ page, total })} />
      {editing && <ExpirySheet item={item} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
