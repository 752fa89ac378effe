/** Positions and sizes are shares of the picture, from 0 to 1, so they hold at any resolution. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

/** Clockwise from the top left. */
export type Corners = [Point, Point, Point, Point];

/** Applied in this order. */
export interface Shape {
  /** Quarter turns clockwise, 0 to 3. */
  turns: number;
  mirrored: boolean;
  crop: Rect;
}

export type Filter = "none" | "vivid" | "warm" | "cool" | "faded" | "sepia" | "mono" | "noir";

/** Each from -1 to 1. */
export type Adjustments = Record<"brightness" | "contrast" | "saturation" | "warmth", number>;

/** For each channel, the outputs at evenly spaced inputs. */
export type Curves = Record<"all" | "red" | "green" | "blue", readonly number[]>;

export interface Edit {
  shape: Shape;
  filter: Filter;
  adjustments: Adjustments;
  curves: Curves | null;
}

export type Sticker = "heart" | "star" | "smile" | "shades" | "arrow" | "tick" | "bar";
export type Face = { sticker: Sticker } | { text: string };

/** `size` is its height as a share of the picture's shorter side. */
export interface Stamp extends Point {
  face: Face;
  size: number;
}

/** `size` is its width as a share of the picture's shorter side. */
export interface Stroke {
  points: Point[];
  size: number;
}

export interface Marks {
  strokes: Stroke[];
  stamps: Stamp[];
}

/** Pictures are JPEG, PNG or WebP files. */
export type Job =
  | { kind: "edit"; picture: Uint8Array; edit: Edit; lossless?: boolean }
  | { kind: "smooth"; picture: Uint8Array }
  | { kind: "flatten"; picture: Uint8Array; marks: Marks }
  | { kind: "stamp"; face: Face }
  | { kind: "collage"; size: Size; cells: { picture: Uint8Array; rect: Rect }[] }
  | { kind: "findPage"; picture: Uint8Array }
  | { kind: "straighten"; picture: Uint8Array; corners: Corners; maxEdge: number };

/** A new file, upright and without metadata. */
export interface Painting extends Size {
  bytes: Uint8Array;
  mime: "image/jpeg" | "image/png";
}

export type Outcome<Given extends Job> = Given extends { kind: "findPage" }
  ? { corners: Corners | null }
  : Painting;
