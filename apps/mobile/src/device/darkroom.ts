import { Skia } from "@shopify/react-native-skia";
import type { SkImage } from "@shopify/react-native-skia";
import { File } from "expo-file-system";
import { FlipType, ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { createWorkletRuntime, runOnRuntimeAsync } from "react-native-worklets";

import { sourceOf } from "@photo-vault/core";
import { inPixels } from "@photo-vault/studio";
import type { Darkroom, Job, Outcome, Shape } from "@photo-vault/studio";
import { paint } from "@photo-vault/studio/paint";

import { neutralName } from "./phone/extensions";
import { toAppError } from "./phone/native-errors";
import { copyInto, discard, scratchFolder } from "./phone/temporary";

const NO_WRAP = 100_000;

const runtime = createWorkletRuntime({ name: "darkroom" });

/** A paragraph falls back on the system's fonts for other scripts and for emoji. */
function letter(text: string, fontSize: number): SkImage {
  "worklet";
  const paragraph = Skia.ParagraphBuilder.Make()
    .pushStyle({ fontSize, color: Skia.Color("white"), fontStyle: { weight: 600 } })
    .addText(text)
    .build();
  paragraph.layout(NO_WRAP);
  const width = Math.ceil(paragraph.getLongestLine()) + 1;
  const surface = Skia.Surface.Make(width, Math.ceil(paragraph.getHeight()));
  if (!surface) throw new Error("No surface can be made.");
  paragraph.paint(surface.getCanvas(), 0, 0);
  return surface.makeImageSnapshot();
}

function paintThere(job: Job): Outcome<Job> {
  "worklet";
  return paint({ skia: Skia, letter }, job);
}

async function reshapeFile(uri: string, format: SaveFormat, shape: Shape) {
  const context = ImageManipulator.manipulate(uri).rotate(90 * shape.turns);
  try {
    if (shape.mirrored) context.flip(FlipType.Horizontal);
    const turned = await context.renderAsync();
    const { x, y, width, height } = inPixels(shape.crop, turned);
    turned.release();
    const cropped = await context.crop({ originX: x, originY: y, width, height }).renderAsync();
    const saved = await cropped.saveAsync({ format, compress: 1 }).finally(() => cropped.release());
    return await new File(saved.uri).bytes().finally(() => discard(saved.uri));
  } finally {
    context.release();
  }
}

export const darkroom: Darkroom = {
  paint: <Given extends Job>(job: Given) =>
    runOnRuntimeAsync(runtime, paintThere, job) as Promise<Outcome<Given>>,

  async reshape(picture, mime, shape) {
    const folder = scratchFolder();
    try {
      const copy = await copyInto(folder, neutralName(mime), sourceOf(picture));
      const format = mime === "image/jpeg" ? SaveFormat.JPEG : SaveFormat.PNG;
      return await reshapeFile(copy.uri, format, shape);
    } catch (cause) {
      throw toAppError(cause, "cannotEdit");
    } finally {
      discard(folder.uri);
    }
  },
};
