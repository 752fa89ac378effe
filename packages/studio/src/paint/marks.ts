"worklet";

import type { SkImage, SkSurface } from "@shopify/react-native-skia";

import { blank, decode, drawScaled, encode, reduced, sizeOf, sk } from "./easel.ts";
import type { Easel } from "./easel.ts";
import type { Face, Marks, Painting, Size, Sticker, Stroke } from "./jobs.ts";
import { stickers } from "./stickers.ts";

/** Along the longer side. Few enough that no face or line of text can be read from them. */
const MOSAIC_CELLS = 28;
const STICKER_HEIGHT = 800;
const FONT_SIZE = 160;
const LINE_LENGTH = 22;

/** Breaks at spaces, and inside a word only where it fills a line by itself. */
export function linesOf(text: string): string[] {
  const line = new RegExp(`\\S.{0,${LINE_LENGTH - 1}}(?=\\s|$)|\\S{1,${LINE_LENGTH}}`, "gu");
  return text.match(line) ?? [];
}

/** As SVG. A single point still leaves a dot. */
export function pathOf({ points }: Stroke, { width, height }: Size): string {
  const places = points.map(({ x, y }) => `${(x * width).toFixed(1)} ${(y * height).toFixed(1)}`);
  return `M${places.join("L")}l0.1 0`;
}

function drawSticker(easel: Easel, sticker: Sticker): SkSurface {
  const { skia, own } = easel;
  const { width, shapes } = stickers[sticker];
  const scale = STICKER_HEIGHT / 100;
  const surface = blank(easel, { width: width * scale, height: STICKER_HEIGHT }, "transparent");
  const paint = own(skia.Paint());
  surface.getCanvas().scale(scale, scale);
  for (const [path, colour] of shapes) {
    paint.setColor(skia.Color(colour));
    surface.getCanvas().drawPath(own(skia.Path.MakeFromSVGString(path)), paint);
  }
  return surface;
}

/** On a solid plate, which keeps it legible and hides what is behind it. */
function drawText(easel: Easel, text: string): SkSurface {
  const lines = linesOf(text).map((line) => easel.own(easel.letter(line, FONT_SIZE)));
  const width = Math.max(0, ...lines.map((line) => line.width())) + FONT_SIZE;
  const height = lines.reduce((sum, line) => sum + line.height(), FONT_SIZE / 2);
  const surface = blank(easel, { width, height }, "#141414");
  let y = FONT_SIZE / 4;
  for (const line of lines) {
    surface.getCanvas().drawImage(line, Math.round((width - line.width()) / 2), y);
    y += line.height();
  }
  return surface;
}

export function drawFace(easel: Easel, face: Face): SkSurface {
  return "text" in face ? drawText(easel, face.text) : drawSticker(easel, face.sticker);
}

function pixelate(easel: Easel, surface: SkSurface, image: SkImage, strokes: Stroke[]): void {
  const { skia, own } = easel;
  const size = sizeOf(image);
  const mosaic = reduced(easel, image, MOSAIC_CELLS);
  const [across, down] = [size.width / mosaic.width(), size.height / mosaic.height()];
  const enlarge = skia.Matrix([across, 0, 0, 0, down, 0, 0, 0, 1]);
  const brush = own(skia.Paint());
  brush.setShader(
    own(mosaic.makeShaderOptions(sk.clamp, sk.clamp, sk.nearest, sk.noMipmaps, enlarge)),
  );
  // A soft rim would keep a trace of the pixels under it.
  brush.setAntiAlias(false);
  brush.setStyle(sk.stroke);
  brush.setStrokeCap(sk.round);
  brush.setStrokeJoin(sk.round);
  for (const stroke of strokes) {
    brush.setStrokeWidth(stroke.size * Math.min(size.width, size.height));
    surface.getCanvas().drawPath(own(skia.Path.MakeFromSVGString(pathOf(stroke, size))), brush);
  }
}

/** One layer, so nothing that a mark covers is in the file. */
export function paintMarks(easel: Easel, picture: Uint8Array, marks: Marks): Painting {
  const image = decode(easel, picture);
  const size = sizeOf(image);
  const surface = blank(easel, size, "white");
  surface.getCanvas().drawImage(image, 0, 0);
  if (marks.strokes.length > 0) pixelate(easel, surface, image, marks.strokes);
  for (const stamp of marks.stamps) {
    const face = easel.own(drawFace(easel, stamp.face).makeImageSnapshot());
    const height = stamp.size * Math.min(size.width, size.height);
    const width = (height * face.width()) / face.height();
    const [x, y] = [stamp.x * size.width - width / 2, stamp.y * size.height - height / 2];
    drawScaled(surface.getCanvas(), face, { x, y, width, height });
  }
  return encode(easel, surface);
}
