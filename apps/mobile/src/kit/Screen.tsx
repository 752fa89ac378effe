import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { NavigationContext } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { use } from "react";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { size, space, textScale } from "@photo-vault/design";

import { useTranslation } from "./i18n";
import { IconButton } from "./IconButton";
import { StatusLine } from "./StatusLine";
import { Text, TextScaleLimit } from "./Text";
import { makeStyles } from "./theme";
import { useRoom } from "./use-room";

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** Left out, a pushed screen goes back. `false` hides the arrow. */
  onBack?: (() => unknown) | false;
  /** IconButtons, on the right. */
  actions?: ReactNode;
}

interface ScreenProps extends HeaderProps {
  children?: ReactNode;
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  /** `false` gives the children the bare area, for a list that scrolls by itself. */
  scroll?: boolean;
  /** Uses all of a wide screen, as grids do. */
  wide?: boolean;
  /** Hides the status line, where it might speak of a vault that has just locked. */
  quiet?: boolean;
  /** The screen has hidden the tab bar, so it keeps clear of the home bar itself. */
  tabsHidden?: boolean;
  testID?: string;
}

const useInTabs = () => use(BottomTabBarHeightContext) !== undefined;

export function Header({ title, subtitle, onBack, actions }: HeaderProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = use(NavigationContext);
  const pushed = !useInTabs() && navigation?.canGoBack();
  const back = onBack ?? (pushed && (() => navigation?.goBack()));
  // Between an arrow and buttons, a small phone has no room for the large title.
  const crowded = useRoom().narrow && back;
  if (!title && !back && !actions) return null;
  return (
    <TextScaleLimit value={textScale.inBars}>
      <View style={[styles.header, !back && styles.headerAlone]}>
        {back && <IconButton icon={ChevronLeft} label={t("back")} testID="back" onPress={back} />}
        <View style={styles.titles}>
          {title ? (
            <Text
              variant={crowded ? "strong" : "title"}
              role="heading"
              // Two lines in all, or a grid would jump under the finger as a selection begins.
              numberOfLines={subtitle ? 1 : 2}
            >
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text variant="caption" tone="secondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
    </TextScaleLimit>
  );
}

export function Screen(props: ScreenProps) {
  const { children, footer, scroll = true, wide, quiet, tabsHidden, testID, ...header } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const inTabs = useInTabs();
  const column = wide ? styles.full : styles.readable;
  const safe = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: inTabs && !tabsHidden ? 0 : insets.bottom,
  };
  return (
    <View testID={testID} style={[styles.page, safe]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={column}>
          <Header {...header} />
        </View>
        <View style={styles.fill}>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[column, styles.content]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[column, styles.fill]}>{children}</View>
          )}
          {!quiet && <StatusLine />}
        </View>
        {footer ? <View style={[styles.readable, styles.footer]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  full: { width: "100%" },
  readable: { width: "100%", maxWidth: size.readable, alignSelf: "center" },
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.page,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
  footer: { gap: space.sm, paddingHorizontal: space.page, paddingVertical: space.md },
  header: {
    minHeight: size.header,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.xs,
    paddingRight: space.sm,
  },
  headerAlone: { paddingLeft: space.page },
  titles: { flex: 1, paddingRight: space.sm, paddingVertical: space.xs },
}));
