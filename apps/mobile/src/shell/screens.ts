import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

import { SettingsScreen } from "../features/settings/SettingsScreen";
import type { Routes, ScreenProps, TabRoutes } from "../navigation/routes";

export type StackRoute = Exclude<keyof Routes, "Tabs">;

interface StackScreen<Name extends StackRoute> {
  /** A function, so that Metro's inline requires run the screen's code only when it is shown. */
  load: () => ComponentType<ScreenProps<Name>>;
  options?: NativeStackNavigationOptions;
}

export const stackScreens: { [Name in StackRoute]?: StackScreen<Name> } = {};

export const tabScreens: { [Name in keyof TabRoutes]?: () => ComponentType } = {
  Settings: () => SettingsScreen,
};
