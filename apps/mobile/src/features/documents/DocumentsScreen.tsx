import { useNavigation } from "@react-navigation/native";
import CalendarClock from "lucide-react-native/icons/calendar-clock";

import { builtInAlbums, datedItems, isDue } from "@photo-vault/vault";

import { LinkRow, Rows, useTranslation } from "../../kit";
import { authenticate } from "../../session/authenticate";
import { useVault } from "../../session/engine";
import { protectedPlaces, useLibrary } from "../../session/library";
import { expiryText } from "./expiry-text";
import { FolderView } from "./FolderView";
import { ReminderBanner } from "./ReminderBanner";

export function DocumentsScreen() {
  const { t } = useTranslation("documents");
  const navigation = useNavigation();
  const { clock } = useVault().ports;
  const { data: dated = [] } = useLibrary("dated", datedItems);
  const soon = dated.filter((item) => isDue(item, clock.now()));

  async function enter(albumId: (typeof protectedPlaces)[number]["id"]) {
    if (!(await authenticate())) return;
    if (albumId === builtInAlbums.security) navigation.navigate("SecurityAlbum");
    else navigation.navigate("Folder", { albumId });
  }

  return (
    <FolderView testID="documents-screen" albumId={builtInAlbums.documents} title={t("title")}>
      {dated.length > 0 && <ReminderBanner />}
      <Rows>
        {protectedPlaces.map(({ id, icon }) => (
          <LinkRow
            key={id}
            icon={icon}
            testID={`open-${id}`}
            label={t(`places.${id}`)}
            detail={t(`placeNotes.${id}`)}
            onPress={() => enter(id)}
          />
        ))}
      </Rows>
      {soon.length > 0 && (
        <Rows title={t("expiringSoon")}>
          {soon.map(({ id, name, expiresOn }) => (
            <LinkRow
              key={id}
              icon={CalendarClock}
              testID="expiring-row"
              label={name}
              detail={expiryText(expiresOn, clock.now())}
              onPress={() => navigation.navigate("Document", { itemId: id })}
            />
          ))}
        </Rows>
      )}
    </FolderView>
  );
}
