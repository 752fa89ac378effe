import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

import { useTheme } from "../kit";
import { useAwakeWhileWorking } from "../session/use-awake-while-working";
import { stackScreens } from "./screens";
import { Tabs } from "./Tabs";
import { useBrowserBack } from "./use-browser-back";

const Stack = createNativeStackNavigator();

// screens.ts has checked each screen against its own route.
const screens = stackScreens as unknown as Record<
  string,
  { load: () => ComponentType; options?: NativeStackNavigationOptions }
>;

/** The screens of an open vault. */
export function Navigator() {
  const { colors, dark } = useTheme();
  const navigation = useNavigationContainerRef();
  useBrowserBack(navigation);
  useAwakeWhileWorking();
  const theme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.page, card: colors.page },
  };
  // A browser keeps titles in its history, so they never name a screen.
  return (
    <NavigationContainer ref={navigation} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.entries(screens).map(([name, { load, options }]) => (
          <Stack.Screen key={name} name={name} getComponent={load} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
