import { Asset } from "expo-asset";

import { iconPictures } from "./icon-pictures";
import type { AppIcon } from "./types";

/** A page has no home-screen icon. Its tab is the nearest thing. */
export const appIcon: AppIcon = {
  async show(variant, name) {
    document.title = name;
    const link = document.querySelector<HTMLLinkElement>("link[rel~=icon]");
    if (link) link.href = Asset.fromModule(iconPictures[variant]).uri;
  },
};
