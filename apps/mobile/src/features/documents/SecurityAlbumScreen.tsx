import CircleCheck from "lucide-react-native/icons/circle-check";
import Plus from "lucide-react-native/icons/plus";

import { builtInAlbums } from "@photo-vault/vault";

import { Empty, errorText, IconButton, Screen, useTranslation } from "../../kit";
import type { ScreenProps } from "../../navigation/routes";
import { useVault } from "../../session/engine";
import {
  ItemActionBar,
  ItemGrid,
  openItem,
  showMenu,
  useItemList,
  useSelection,
} from "../../session/library";
import { addMenu } from "./menus";

const albumId = builtInAlbums.security;
const query = { albumIds: [albumId] };
const NONE = [] as const;

/** Only the second authentication leads here. */
export function SecurityAlbumScreen({ navigation }: ScreenProps<"SecurityAlbum">) {
  const { t } = useTranslation(["documents", "vault"]);
  const vault = useVault();
  const { rows, complete, error } = useItemList(query);
  const selection = useSelection(rows ?? NONE, complete);
  const add = () => showMenu(t("vault:add"), addMenu, { vault, navigation, albumId });

  function renderEmpty() {
    if (error) return <Empty inset title={errorText(error)} />;
    const action = { label: t("vault:add"), onPress: add };
    return (
      rows && (
        <Empty inset title={t("vault:emptyAlbum")} body={t("emptySecurityHelp")} action={action} />
      )
    );
  }

  return (
    <Screen
      wide
      scroll={false}
      testID="security-album"
      title={t("places.security")}
      actions={
        <>
          {rows?.length ? (
            <IconButton
              icon={CircleCheck}
              testID="select"
              label={t("vault:select")}
              onPress={selection.begin}
            />
          ) : null}
          <IconButton icon={Plus} testID="add" label={t("vault:add")} onPress={add} />
        </>
      }
      footer={selection.ids && <ItemActionBar rows={selection.chosen} onDone={selection.end} />}
      {...selection.header}
    >
      <ItemGrid
        rows={rows ?? NONE}
        selected={selection.ids}
        onSelect={selection.select}
        onOpen={(row) => openItem(navigation, row, query)}
        empty={renderEmpty()}
      />
    </Screen>
  );
}
