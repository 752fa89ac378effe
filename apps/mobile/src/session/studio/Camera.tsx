import Sparkles from "lucide-react-native/icons/sparkles";
import SwitchCamera from "lucide-react-native/icons/switch-camera";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { size } from "@photo-vault/design";
import { keepCapture, timeStamp } from "@photo-vault/studio";
import { builtInAlbums } from "@photo-vault/vault";
import type { IncomingFile } from "@photo-vault/vault";

import type { Lens, ViewfinderProps } from "../../device/types";
import {
  ask,
  Chips,
  Dialog,
  formatDuration,
  IconButton,
  showError,
  showStatus,
  Spinner,
  Text,
  useTranslation,
} from "../../kit";
import { getEngine } from "../engine";
import { Thumbnail } from "../library/Thumbnail";
import { CameraStage } from "./CameraStage";
import { Shutter } from "./Shutter";
import { StagePage } from "./StagePage";
import { useRecording } from "./use-recording";
import { useStudio } from "./use-studio";

interface CameraProps {
  albumId: string;
  /** Closes with the first capture. */
  once?: boolean;
  video?: boolean;
  answer: (itemId: string | null) => void;
}

function Camera({ albumId, once, video = true, answer }: CameraProps) {
  const { t } = useTranslation("studio");
  const studio = useStudio();
  const [facing, setFacing] = useState<ViewfinderProps["facing"]>("back");
  const [mode, setMode] = useState<ViewfinderProps["mode"]>("photo");
  const [beauty, setBeauty] = useState(false);
  const [lens, setLens] = useState<Lens | null>(null);
  const [storing, setStoring] = useState(0);
  const [lastId, setLastId] = useState<string>();
  const { elapsedMs, record } = useRecording(lens);
  const recording = elapsedMs !== null;
  const look = recording ? "recording" : mode;

  async function store(capturing: Promise<IncomingFile>) {
    const file = await capturing;
    setStoring((count) => count + 1);
    const smooth = beauty && mode === "photo";
    const itemId = await keepCapture(studio, file, { albumId, smooth }).finally(() =>
      setStoring((count) => count - 1),
    );
    setLastId(itemId);
    if (once) answer(itemId);
    else showStatus(t(`camera.saved.${mode}`));
  }

  async function press() {
    if (!lens) return;
    if (recording) return lens.stopRecording();
    const stem = t(`camera.name.${mode}`, { time: timeStamp(studio.vault) });
    const capturing = mode === "photo" ? lens.photograph(stem) : record(lens, stem);
    getEngine()
      .keepTemporaryFiles(() => store(capturing))
      .catch(showError);
    // The next photo waits only for the camera, not for this one to be stored.
    if (mode === "photo") await Promise.allSettled([capturing]);
  }

  function toggleBeauty() {
    setBeauty(!beauty);
    showStatus(t(beauty ? "camera.beautyOff" : "camera.beautyOn"));
  }

  const modes = (["photo", "video"] as const).map((value) => ({
    value,
    label: t(`camera.mode.${value}`),
    testID: `mode-${value}`,
  }));
  const footer = (
    <>
      <View style={styles.modes}>
        {recording && <Text testID="recording-time">{formatDuration(elapsedMs)}</Text>}
        {video && !recording && <Chips options={modes} value={mode} onChange={setMode} />}
      </View>
      <Shutter
        look={look}
        label={t(`camera.shutter.${look}`)}
        disabled={!lens || (once && storing > 0)}
        onPress={press}
        left={
          <View style={styles.last}>
            {storing > 0 ? <Spinner /> : lastId && <Thumbnail id={lastId} />}
          </View>
        }
        right={
          <IconButton
            icon={SwitchCamera}
            label={t("camera.switch")}
            disabled={recording}
            onPress={() => setFacing(facing === "back" ? "front" : "back")}
          />
        }
      />
    </>
  );
  return (
    <Dialog label={t("camera.title")} onClose={() => answer(null)}>
      <StagePage
        testID="camera"
        title={t("camera.title")}
        onBack={() => answer(null)}
        footer={footer}
        actions={
          mode === "photo" && (
            <IconButton
              icon={Sparkles}
              testID="beauty"
              filled={beauty}
              tone={beauty ? "warning" : "text"}
              label={t(beauty ? "camera.turnBeautyOff" : "camera.turnBeautyOn")}
              onPress={toggleBeauty}
            />
          )
        }
      >
        <CameraStage albumId={albumId} facing={facing} mode={mode} onLens={setLens} />
      </StagePage>
    </Dialog>
  );
}

/** Takes photos and videos into an album until the user closes it. */
export const openCamera = (albumId: string): Promise<unknown> =>
  ask((answer) => <Camera albumId={albumId} answer={answer} />);

/** One capture, as an item of the vault, so that a lock cannot lose it. */
export const takeCapture = ({ video }: { video?: boolean } = {}): Promise<string | null> =>
  ask<string>((answer) => (
    <Camera once albumId={builtInAlbums.imported} video={video} answer={answer} />
  ));

const styles = StyleSheet.create({
  modes: { minHeight: size.touch, alignItems: "center", justifyContent: "center" },
  last: { width: size.touch, height: size.touch, alignItems: "center", justifyContent: "center" },
});
