export interface Size {
  width: number;
  height: number;
}

export const MAX_ZOOM = 8;
export const TAP_ZOOM = 2.5;

/** The picture's size on screen before zooming. An unknown shape is taken to fill the frame. */
export function fitted(
  picture: { width: number | null; height: number | null } | undefined,
  frame: Size,
): Size {
  if (!picture?.width || !picture.height) return frame;
  const scale = Math.min(frame.width / picture.width, frame.height / picture.height);
  return { width: picture.width * scale, height: picture.height * scale };
}

/** Keeps a zoomed picture's edge from leaving the frame's, along one axis. */
export function bounded(offset: number, length: number, zoom: number, frameLength: number): number {
  "worklet";
  const slack = Math.max(0, (length * zoom - frameLength) / 2);
  return Math.min(slack, Math.max(-slack, offset));
}

/** The offset that keeps the point under `focus` still while the zoom changes by `factor`. */
export function zoomedAbout(
  offset: number,
  focus: number,
  frameLength: number,
  factor: number,
): number {
  "worklet";
  const fromCentre = focus - frameLength / 2;
  return fromCentre - (fromCentre - offset) * factor;
}

/** Which way a released drag turns the page: by distance, or by a flick. */
export function swipeStep(distance: number, velocity: number, width: number): -1 | 0 | 1 {
  "worklet";
  const carried = distance + velocity * 0.2;
  if (Math.abs(carried) < width / 3 || Math.sign(carried) !== Math.sign(distance)) return 0;
  return carried < 0 ? 1 : -1;
}
