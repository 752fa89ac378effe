import CircleAlert from "lucide-react-native/icons/circle-alert";
import FileIcon from "lucide-react-native/icons/file";
import { useEffect, useState } from "react";
import { useStore } from "zustand";

import type { Section, SharedFiles } from "@photo-vault/vault";

import {
  Button,
  confirm,
  formatBytes,
  Rows,
  Screen,
  showError,
  Spinner,
  Text,
  useTranslation,
  ValueRow,
} from "../../kit";
import type { ScreenProps } from "../../navigation/routes";
import { useVault } from "../../session/engine";
import { pickAlbum } from "../../session/library";
import { services } from "../../session/services";
import { startImport } from "../../session/start-import";

const LISTED = 50;

function useSharedFiles(): SharedFiles {
  const vault = useVault();
  const { shareIn } = services();
  const { revision } = useStore(shareIn.changes);
  const [files, setFiles] = useState<SharedFiles>({ entries: [], arriving: 1, refused: [] });
  useEffect(() => {
    let wanted = true;
    shareIn.list(vault).then((listed) => wanted && setFiles(listed), showError);
    return () => void (wanted = false);
  }, [shareIn, vault, revision]);
  return files;
}

/** Asks where files from another app go. Left unanswered, it comes back at the next unlock. */
export function ShareInScreen({ navigation }: ScreenProps<"ShareIn">) {
  const { t } = useTranslation(["shareIn", "chat", "errors", "common"]);
  const vault = useVault();
  const { shareIn } = services();
  const { entries, arriving, refused } = useSharedFiles();
  const count = entries.length;
  const busy = arriving > 0;

  async function saveTo(section: Section) {
    const albumId = await pickAlbum(vault, { title: t(`choose.${section}`), section });
    if (!albumId) return;
    startImport(vault, count, () => vault.imports.fromInbox(entries, { albumId }));
    shareIn.handOver(vault, entries);
    navigation.replace("ImportProgress");
  }

  async function discard() {
    const question = {
      title: t("discardQuestion", { count }),
      body: t("discardNote"),
      action: t("discard"),
      danger: true,
    };
    if (count > 0 && !(await confirm(question))) return;
    await shareIn.discard(vault, entries);
    navigation.goBack();
  }

  const choices = (
    <>
      <Button
        kind="primary"
        testID="share-in-album"
        disabled={busy}
        label={t("to.photos")}
        onPress={() => saveTo("photos")}
      />
      <Button
        testID="share-in-documents"
        disabled={busy}
        label={t("to.documents")}
        onPress={() => saveTo("documents")}
      />
      {vault.account && (
        <Button
          testID="share-in-chat"
          disabled={busy}
          label={t("chat:sendToChat")}
          onPress={() =>
            navigation.navigate("SendToChat", { inboxIds: entries.map(({ id }) => id) })
          }
        />
      )}
      <Button
        kind="plain"
        testID="share-in-discard"
        disabled={busy}
        label={t("discard")}
        onPress={discard}
      />
    </>
  );

  return (
    <Screen
      testID="share-in"
      title={t("title")}
      footer={count > 0 || busy ? choices : <Button label={t("common:close")} onPress={discard} />}
    >
      {count > 0 && <Text tone="secondary">{t("note", { count })}</Text>}
      {refused.length > 0 && (
        <Rows title={t("refused")}>
          {refused.slice(0, LISTED).map(({ name, error }, index) => (
            <ValueRow
              key={index}
              danger
              icon={CircleAlert}
              testID="share-in-refused"
              label={name}
              detail={t(`errors:${error}`)}
            />
          ))}
        </Rows>
      )}
      {count > 0 && (
        <Rows
          title={t("received")}
          note={count > LISTED ? t("more", { count: count - LISTED }) : undefined}
        >
          {entries.slice(0, LISTED).map(({ id, files }) => (
            <ValueRow
              key={id}
              icon={FileIcon}
              testID="share-in-file"
              label={files[0]?.name ?? ""}
              value={formatBytes(files.reduce((sum, { size }) => sum + size, 0))}
            />
          ))}
        </Rows>
      )}
      {busy && <Spinner />}
    </Screen>
  );
}
