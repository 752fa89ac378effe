import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

import type { Routes, ScreenProps, TabRoutes } from "../navigation/routes";

export type StackRoute = Exclude<keyof Routes, "Tabs">;

interface StackScreen<Name extends StackRoute> {
  /** `require` runs a screen's code only when it is first shown, which keeps the launch short. */
  load: () => ComponentType<ScreenProps<Name>>;
  options?: NativeStackNavigationOptions;
}

export const stackScreens: { [Name in StackRoute]?: StackScreen<Name> } = {};

export const tabScreens: { [Name in keyof TabRoutes]?: () => ComponentType } = {};
