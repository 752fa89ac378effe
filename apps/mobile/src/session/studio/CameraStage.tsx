import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";

import { noteCameraAlbum } from "@photo-vault/vault";

import { cameraAccess } from "../../device/camera-access";
import type { Lens, ViewfinderProps } from "../../device/types";
import { Viewfinder } from "../../device/Viewfinder";
import { microphone } from "../../device/voice";
import { Empty, errorText, showStatus, useTranslation } from "../../kit";
import { useVault, withSystemDialog } from "../engine";
import { useLoaded } from "./use-studio";

interface CameraStageProps extends Pick<ViewfinderProps, "facing" | "mode"> {
  /** Where its captures go. */
  albumId: string;
  /** Null while the camera is not ready. */
  onLens: (lens: Lens | null) => void;
}

function Attempt({ albumId, onLens, retry, ...view }: CameraStageProps & { retry: () => void }) {
  const { t } = useTranslation(["studio", "common"]);
  const vault = useVault();
  const [failure, setFailure] = useState<unknown>();
  const { data: access, error = failure } = useLoaded("access", async () => {
    await noteCameraAlbum(vault, albumId);
    const camera = await withSystemDialog(cameraAccess.request);
    const wantsSound = camera && view.mode === "video";
    const sound = wantsSound && (await withSystemDialog(microphone.request));
    if (wantsSound && !sound) showStatus(t("camera.noMicrophone"));
    return { camera, sound };
  });
  const letGo = useEffectEvent(() => onLens(null));
  useEffect(() => () => letGo(), []);

  const again = { label: t("common:retry"), onPress: retry };
  if (error)
    return <Empty inset title={t("camera.failed")} body={errorText(error)} action={again} />;
  if (!access) return null;
  if (access.camera) {
    return <Viewfinder {...view} sound={access.sound} onReady={onLens} onError={setFailure} />;
  }
  const { openSettings } = cameraAccess;
  return (
    <Empty
      inset
      title={t("camera.refused")}
      body={t(openSettings ? "camera.allowOnPhone" : "camera.allowInBrowser")}
      action={openSettings ? { label: t("camera.openSettings"), onPress: openSettings } : again}
    />
  );
}

/** Asks for the camera, then shows what it sees, or why it cannot and what to do. */
export function CameraStage(props: CameraStageProps) {
  const [tries, setTries] = useState(0);
  return (
    <View testID="camera-stage" style={styles.stage}>
      <Attempt
        key={`${props.facing}/${props.mode}/${tries}`}
        {...props}
        retry={() => setTries(tries + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: "hidden" } });
