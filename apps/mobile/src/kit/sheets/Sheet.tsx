import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import X from "lucide-react-native/icons/x";
import { createContext } from "react";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { motion, radius, size, space } from "@photo-vault/design";

import { useTranslation } from "../i18n";
import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { makeStyles } from "../theme";
import { useFocused } from "../use-focused";
import { Dialog } from "./Dialog";

export const InSheet = createContext(false);

interface SheetProps {
  title?: string;
  onClose: () => void;
  /** A stray tap or swipe will not close it, as when it holds typed text. */
  sticky?: boolean;
  children: ReactNode;
  testID?: string;
}

const entrance = { duration: motion.enterMs };

function Panel({ title, onClose, sticky, children, testID }: SheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const marginHorizontal = Math.max(0, (useWindowDimensions().width - size.readable) / 2);
  return (
    <Dialog label={title} onClose={onClose}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={sticky ? undefined : onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={entrance}
        backgroundComponent={null}
        handleComponent={null}
        enablePanDownToClose={!sticky}
        enableOverDrag={false}
        keyboardBlurBehavior="restore"
        topInset={insets.top + space.xl}
        onClose={onClose}
        style={[styles.sheet, { marginHorizontal }]}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View testID={testID} style={[styles.body, { paddingBottom: insets.bottom + space.lg }]}>
            <View style={styles.handle} />
            <View style={styles.heading}>
              <Text variant="title" role="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon={X}
                tone="secondary"
                label={t("close")}
                testID="sheet-close"
                onPress={onClose}
              />
            </View>
            <InSheet value>{children}</InSheet>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Dialog>
  );
}

/**
 * Open for as long as it is mounted and its screen is in front. It is drawn by `Overlays`, never in
 * a native modal, which would sit above the lock's cover. So its children see no screen's context.
 */
export function Sheet(props: SheetProps) {
  if (!useFocused()) return null;
  return (
    <Portal>
      <Panel {...props} />
    </Portal>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  body: { gap: space.md, paddingHorizontal: space.page, paddingTop: space.sm },
  handle: {
    width: 36,
    height: 5,
    alignSelf: "center",
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  heading: { flexDirection: "row", marginTop: -space.sm, marginRight: -space.md },
  title: { flex: 1, alignSelf: "center" },
}));
