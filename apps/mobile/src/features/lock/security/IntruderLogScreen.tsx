import { FlashList } from "@shopify/flash-list";
import Trash from "lucide-react-native/icons/trash";
import { useEffect, useState } from "react";
import { View } from "react-native";

import { radius, size, space } from "@photo-vault/design";
import { intruderPhoto, listIntruders, onIntruderRecorded } from "@photo-vault/vault";
import type { IntruderShot } from "@photo-vault/vault";

import { mediaUrls } from "../../../device/media-url";
import type { MediaUrl } from "../../../device/types";
import {
  confirm,
  Empty,
  formatDate,
  IconButton,
  makeStyles,
  Picture,
  Screen,
  showError,
  Spinner,
  Text,
  useTranslation,
} from "../../../kit";
import { useEngine, useVault } from "../../../session/engine";

function Photo({ shot }: { shot: IntruderShot }) {
  const styles = useStyles();
  const { t } = useTranslation("security");
  const vault = useVault();
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    let url: MediaUrl | undefined;
    let wanted = true;
    intruderPhoto(vault, shot).then((jpeg) => {
      if (!jpeg || !wanted) return;
      url = mediaUrls.ofBytes(jpeg, "image/jpeg");
      setUri(url.uri);
    }, showError);
    return () => {
      wanted = false;
      url?.release();
    };
  }, [vault, shot]);
  return (
    <View role="img" aria-label={t("intruders.photo")} style={styles.photo}>
      {uri && <Picture uri={uri} fit="contain" />}
    </View>
  );
}

function Entry({ shot, onDelete }: { shot: IntruderShot; onDelete: () => Promise<void> }) {
  const styles = useStyles();
  const { t } = useTranslation(["security", "common"]);
  const stealth = useEngine((state) => state.security.stealth);
  const hasPhoto = shot.files.length > 0;
  return (
    <View testID="intruder-entry" style={styles.card}>
      {hasPhoto && !stealth && <Photo key={shot.id} shot={shot} />}
      <View style={styles.caption}>
        <View style={styles.fill}>
          <Text>{formatDate(shot.addedAt, "dateTime")}</Text>
          {(!hasPhoto || stealth) && (
            <Text variant="caption" tone="secondary">
              {t(hasPhoto ? "intruders.hidden" : "intruders.noPhoto")}
            </Text>
          )}
        </View>
        <IconButton
          icon={Trash}
          label={t("common:delete")}
          testID="intruder-delete"
          onPress={onDelete}
        />
      </View>
    </View>
  );
}

export function IntruderLogScreen() {
  const styles = useStyles();
  const { t } = useTranslation(["security", "common"]);
  const vault = useVault();
  const on = useEngine((state) => state.security.intruderPhoto);
  const [shots, setShots] = useState<IntruderShot[]>();
  useEffect(() => {
    const load = () => void listIntruders(vault).then(setShots, showError);
    load();
    // A photo can still be on its way when the right PIN follows at once.
    return onIntruderRecorded(load);
  }, [vault]);

  async function remove(shot: IntruderShot) {
    const question = { title: t("intruders.deleteTitle"), body: t("intruders.deleteBody") };
    if (!(await confirm({ ...question, action: t("common:delete"), danger: true }))) return;
    await vault.slot.inbox.remove(shot);
    setShots((all) => all?.filter((each) => each !== shot));
  }

  return (
    <Screen title={t("intruders.log")} scroll={!shots?.length} testID="intruder-log-screen">
      {!shots && <Spinner />}
      {shots?.length === 0 && (
        <Empty
          title={t("intruders.empty")}
          body={t(on ? "intruders.emptyOn" : "intruders.emptyOff")}
        />
      )}
      {shots && shots.length > 0 && (
        <FlashList
          data={shots}
          keyExtractor={(shot) => shot.id}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => <Entry shot={item} onDelete={() => remove(item)} />}
        />
      )}
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  list: { paddingHorizontal: space.page, paddingTop: space.sm },
  card: {
    marginBottom: space.lg,
    overflow: "hidden",
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderWidth: size.border,
    borderRadius: radius.card,
  },
  photo: { aspectRatio: 4 / 3, backgroundColor: colors.tile },
  caption: { flexDirection: "row", alignItems: "center", padding: space.xs, paddingLeft: space.md },
  fill: { flex: 1 },
}));
