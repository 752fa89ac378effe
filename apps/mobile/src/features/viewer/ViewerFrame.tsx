import { useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { VideoPlayer } from "expo-video";
import CircleDot from "lucide-react-native/icons/circle-dot";
import { useEffect, useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { onPhoto, size, space, stage } from "@photo-vault/design";
import type { ItemRow } from "@photo-vault/vault";

import {
  Empty,
  errorText,
  Header,
  IconButton,
  StatusLine,
  ThemeScope,
  useFocused,
  useTranslation,
} from "../../kit";
import { Transport } from "../../session/library/Transport";
import { Stage } from "./Stage";

interface ViewerFrameProps {
  row?: ItemRow;
  previous?: ItemRow;
  next?: ItemRow;
  /** There is nothing left to show, so the viewer closes. */
  isGone: boolean;
  error?: unknown;
  show: (row: ItemRow) => void;
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Above a video's controls. */
  banner?: ReactNode;
  footer: ReactNode;
}

/** The stage and its bars, for the vault's own items and for a shared album's. */
export function ViewerFrame(props: ViewerFrameProps) {
  const { row, previous, next, isGone, error, show } = props;
  const { t } = useTranslation("viewer");
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const focused = useFocused();
  const [bare, setBare] = useState(false);
  const [playingLive, setPlayingLive] = useState<string | null>(null);
  const [player, setPlayer] = useState<VideoPlayer | null>(null);

  useEffect(() => {
    if (isGone && focused) navigation.goBack();
  }, [isGone, focused, navigation]);

  const held = playingLive === row?.id;
  const hold = (on: boolean) => setPlayingLive(on && row ? row.id : null);
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <ThemeScope value={stage}>
      <View testID="viewer" style={styles.screen}>
        {focused && <StatusBar style="light" hidden={bare} />}
        {row && (
          <Stage
            previous={previous}
            row={row}
            next={next}
            held={held}
            onShow={show}
            onPlayer={setPlayer}
            onHold={hold}
            onTap={() => setBare(!bare)}
            onClose={() => navigation.goBack()}
          />
        )}
        <View style={[styles.top, sides, { paddingTop: insets.top }, bare && styles.hidden]}>
          <Header
            title={props.title}
            subtitle={props.subtitle}
            actions={
              <>
                {row?.type === "live" && (
                  <IconButton
                    icon={CircleDot}
                    testID="viewer-live"
                    label={t(held ? "stopLive" : "playLive")}
                    onPress={() => hold(!held)}
                  />
                )}
                {props.actions}
              </>
            }
          />
        </View>
        <View pointerEvents="box-none" style={styles.middle}>
          {error ? <Empty inset title={errorText(error)} /> : null}
          <StatusLine />
        </View>
        {row && (
          <View
            style={[
              styles.bottom,
              { paddingBottom: Math.max(insets.bottom, space.md) },
              bare && styles.hidden,
            ]}
          >
            {props.banner}
            {player && <Transport player={player} />}
            {props.footer}
          </View>
        )}
      </View>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: stage.colors.page },
  top: { backgroundColor: onPhoto.backing },
  middle: { flex: 1 },
  bottom: {
    width: "100%",
    maxWidth: size.readable,
    alignSelf: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  hidden: { display: "none" },
});
