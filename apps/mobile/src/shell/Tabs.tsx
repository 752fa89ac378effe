import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import FileText from "lucide-react-native/icons/file-text";
import Images from "lucide-react-native/icons/images";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import type { ViewStyle } from "react-native";

import { useShareInPrompt } from "../features/share-in/use-share-in-prompt";
import { TabBar, useFocused, useTranslation } from "../kit";
import type { TabRoutes } from "../navigation/routes";
import { useSession } from "../session/engine";
import { useUnreadCount } from "../session/use-chat";
import { tabScreens } from "./screens";

type TabName = keyof TabRoutes;

const icons = { Vault: Images, Documents: FileText, Chats: MessageCircle, Settings };
// A browser keeps other tabs under the one in front, where the keyboard would still reach them.
const behind = Platform.select({ web: { visibility: "hidden" } as ViewStyle });
const Tab = createBottomTabNavigator<TabRoutes>();

function Scene({ children }: { children: ReactNode }) {
  return <View style={[{ flex: 1 }, !useFocused() && behind]}>{children}</View>;
}

function InsetTabBar({ state, navigation, descriptors }: BottomTabBarProps) {
  const { t } = useTranslation("shell");
  const unread = useUnreadCount();
  // A screen gives the bar a style only to hide it, while its selection's actions take the place.
  if (descriptors[state.routes[state.index]?.key ?? ""]?.options.tabBarStyle) return null;
  const tabs = state.routes.map(({ name }, index) => ({
    label: t(`tabs.${name as TabName}`),
    icon: icons[name as TabName],
    badge: name === "Chats" ? unread : 0,
    selected: index === state.index,
    testID: `tab-${name.toLowerCase()}`,
    onPress: () => navigation.navigate(name),
  }));
  return <TabBar tabs={tabs} />;
}

export function Tabs() {
  useShareInPrompt();
  const hasChats = useSession().kind === "account";
  const names = (Object.keys(icons) as TabName[]).filter((name) => hasChats || name !== "Chats");
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={(props) => <InsetTabBar {...props} />}
    >
      {names.map((name) => (
        <Tab.Screen key={name} name={name} getComponent={tabScreens[name]} />
      ))}
    </Tab.Navigator>
  );
}
