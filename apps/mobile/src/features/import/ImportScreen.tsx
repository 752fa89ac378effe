import { useEffect, useEffectEvent, useState } from "react";

import type { GalleryAccess, GalleryPick } from "@photo-vault/vault";

import { filePicker } from "../../device/file-picker";
import { galleryPicker } from "../../device/gallery-picker";
import { Button, Empty, Screen, showError, Spinner, useTranslation } from "../../kit";
import type { ScreenProps } from "../../navigation/routes";
import { useVault, withSystemDialog } from "../../session/engine";
import { startImport } from "../../session/start-import";
import { allowGallery } from "./allow-gallery";
import { GalleryGrid } from "./GalleryGrid";

/** Chooses what to import: by the gallery's own ids with full access, otherwise as copies. */
export function ImportScreen({ navigation, route }: ScreenProps<"Import">) {
  const { t } = useTranslation("import");
  const vault = useVault();
  const { imports, ports } = vault;
  const [access, setAccess] = useState<GalleryAccess>();
  const placement = { albumId: route.params.albumId };

  async function start(count: number, run: () => Promise<unknown>) {
    startImport(vault, count, run);
    navigation.replace("ImportProgress");
  }
  const importPicks = (picks: GalleryPick[]) =>
    start(picks.length, () => imports.fromGallery(picks, placement));
  async function importCopies() {
    const files = await withSystemDialog(() => filePicker.pickMedia());
    if (files.length > 0) await start(files.length, () => imports.fromFiles(files, placement));
  }

  async function proceed(granted: GalleryAccess) {
    if (granted === "full" && galleryPicker.pickAssets) {
      const picks = await withSystemDialog(galleryPicker.pickAssets);
      return picks.length > 0 ? importPicks(picks) : navigation.goBack();
    }
    setAccess(granted);
    // In a browser, "denied" is a closed folder dialog, and a second dialog would be a surprise.
    const closedDialog = granted === "denied" && ports.device.platform === "web";
    if (granted !== "full" && !closedDialog) await importCopies();
  }

  const begin = useEffectEvent(() => {
    withSystemDialog(() => galleryPicker.requestAccess())
      .then(proceed)
      .catch((error: unknown) => {
        setAccess((known) => known ?? "denied");
        showError(error);
      });
  });
  useEffect(() => begin(), []);

  if (access === "full") return <GalleryGrid onImport={importPicks} />;
  return (
    <Screen title={t("title")} testID="import-screen">
      {access ? (
        <>
          <Empty
            title={t("copies.title")}
            body={t("copies.body")}
            action={{ label: t("copies.choose"), onPress: importCopies, testID: "import-files" }}
          />
          {access !== "unavailable" && (
            <Button
              label={t("copies.allow")}
              style={{ alignSelf: "flex-start" }}
              onPress={async () => (await allowGallery()) && proceed("full")}
            />
          )}
        </>
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
