const onLight = {
  danger: "#9A3B2E",
  success: "#3A6540",
  warning: "#7C5619",
  pending: "#B4441F",
  link: "#2D4BA8",
  scrim: "rgba(11, 11, 11, 0.3)",
};

const onDark = {
  danger: "#E08878",
  success: "#7FB588",
  warning: "#D9A75B",
  pending: "#E0864F",
  link: "#9DB0F0",
  scrim: "rgba(11, 11, 11, 0.62)",
};

const light = {
  ...onLight,
  page: "#FDFDFC",
  card: "#F5F4F2",
  recess: "#F9F8F6",
  tile: "#E4E3E0",
  divider: "#EFEEEB",
  outline: "#E5E4E1",
  text: "#141414",
  secondary: "#5A5A58",
  tertiary: "#6C6C69",
  fill: "#141414",
  onFill: "#FDFDFC",
};

export type Colors = typeof light;

const black: Colors = {
  ...onDark,
  page: "#0E0E0E",
  card: "#171716",
  recess: "#121211",
  tile: "#1E1E1D",
  divider: "#1B1B1A",
  outline: "#232322",
  text: "#EDEDEC",
  secondary: "#9A9A98",
  tertiary: "#878785",
  fill: "#EDEDEC",
  onFill: "#0E0E0E",
};

const blue: Colors = {
  ...onDark,
  page: "#0C1422",
  card: "#141F33",
  recess: "#101929",
  tile: "#1B2840",
  divider: "#1A263B",
  outline: "#25344F",
  text: "#E8EEF8",
  secondary: "#9DABC2",
  tertiary: "#8796AF",
  fill: "#7EA7DC",
  onFill: "#0C1422",
};

const pink: Colors = {
  ...onLight,
  page: "#FFF8FA",
  card: "#FAECF1",
  recess: "#FDF3F6",
  tile: "#EFDAE2",
  divider: "#F4E3E9",
  outline: "#EBD3DC",
  text: "#24131A",
  secondary: "#66505A",
  tertiary: "#75606A",
  fill: "#8C4C61",
  onFill: "#FFF8FA",
};

export interface Theme {
  dark: boolean;
  colors: Colors;
}

export const themeNames = ["light", "black", "blue", "pink"] as const;

export type ThemeName = (typeof themeNames)[number];

export const themes: Record<ThemeName, Theme> = {
  light: { dark: false, colors: light },
  black: { dark: true, colors: black },
  blue: { dark: true, colors: blue },
  pink: { dark: false, colors: pink },
};

/** The viewer, editor and camera are near-black in every theme, so no tint sits beside a photo. */
export const stage: Theme = { dark: true, colors: { ...black, page: "#0B0B0B" } };

/** Marks drawn on a picture, whatever the theme. */
export const onPhoto = { text: "#FFFFFF", backing: "rgba(11, 11, 11, 0.62)" };

/** The colours that text and icons may take. */
export const tones = [
  "text",
  "secondary",
  "tertiary",
  "fill",
  "danger",
  "success",
  "warning",
  "pending",
  "link",
] as const;

export type Tone = (typeof tones)[number] | "onFill";

/** The chat bubbles that a user can choose. Their text is `onPhoto.text` in every theme. */
export const bubbleFills = { blue: "#2D4BA8", green: "#3A6540", plum: "#7A3F6E", rust: "#9A4524" };
