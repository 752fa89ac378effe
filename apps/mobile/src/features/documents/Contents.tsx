import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";

import { codeOf } from "@photo-vault/core";
import { isProtected } from "@photo-vault/vault";
import type { Item } from "@photo-vault/vault";

import { PdfView } from "../../device/PdfView";
import {
  confirm,
  Empty,
  errorText,
  makeStyles,
  Picture,
  Spinner,
  Tap,
  useTheme,
  useTranslation,
} from "../../kit";
import { authenticate } from "../../session/authenticate";
import { useVault } from "../../session/engine";
import { loadClip, loadPhoto, shareFiles, useMedia, usePreview } from "../../session/library";

interface ContentsProps {
  item: Item;
  onPage: (page: number, total: number) => void;
}

/** For what the app cannot show: says why, and offers another app after a notice. */
function Elsewhere({ item, reason }: { item: Item; reason: string }) {
  const { t } = useTranslation("documents");
  const vault = useVault();

  async function open() {
    const sure = await confirm(t("elsewhere.notice", { returnObjects: true }));
    if (!sure || (isProtected(item.albumId) && !(await authenticate()))) return;
    await shareFiles(vault, [item.id], { clean: false });
  }

  const action = { label: t("elsewhere.open"), testID: "open-elsewhere", onPress: open };
  return <Empty inset title={t("elsewhere.title")} body={reason} action={action} />;
}

function Pdf({ item, onPage }: ContentsProps) {
  const { t } = useTranslation(["viewer", "common"]);
  const styles = useStyles();
  const { colors } = useTheme();
  const vault = useVault();
  const [tries, setTries] = useState(0);
  const [failure, setFailure] = useState<unknown>();
  const { uri, error = failure } = useMedia(`${item.id}/${tries}`, (signal) =>
    loadClip(vault, item, item.parts[0], signal),
  );

  function retry() {
    setFailure(undefined);
    setTries(tries + 1);
  }

  if (error) {
    const code = codeOf(error);
    if (code === "protectedPdf" || code === "unreadablePdf") {
      return <Elsewhere item={item} reason={errorText(error)} />;
    }
    const title = code === "offline" ? t("offline") : errorText(error);
    return <Empty inset title={title} action={{ label: t("common:retry"), onPress: retry }} />;
  }
  return (
    <View style={styles.stage}>
      {uri ? (
        <PdfView uri={uri} background={colors.tile} onPage={onPage} onError={setFailure} />
      ) : (
        <Spinner />
      )}
    </View>
  );
}

/** A photo or video. The viewer has zoom and playback, and says why an original is missing. */
function Visual({ item }: { item: Item }) {
  const { t } = useTranslation("documents");
  const styles = useStyles();
  const vault = useVault();
  const navigation = useNavigation();
  const preview = usePreview(item.id);
  const sharp = useMedia(item.type === "video" ? null : item.id, (signal) =>
    loadPhoto(vault, item, true, signal),
  );
  const uri = sharp.uri ?? preview?.uri;
  return (
    <Tap
      testID="document-picture"
      aria-label={t("openFull")}
      style={styles.stage}
      onPress={() => navigation.navigate("Viewer", { itemId: item.id })}
    >
      {uri ? <Picture uri={uri} fit="contain" /> : null}
    </Tap>
  );
}

export function Contents({ item, onPage }: ContentsProps) {
  const { t } = useTranslation("documents");
  if (item.parts[0].mime === "application/pdf") return <Pdf item={item} onPage={onPage} />;
  return item.preview ? (
    <Visual item={item} />
  ) : (
    <Elsewhere item={item} reason={t("elsewhere.otherType")} />
  );
}

const useStyles = makeStyles((colors) => ({
  stage: { flex: 1, justifyContent: "center", backgroundColor: colors.tile },
}));
