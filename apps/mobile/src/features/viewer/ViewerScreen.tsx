import { StatusBar } from "expo-status-bar";
import type { VideoPlayer } from "expo-video";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Info from "lucide-react-native/icons/info";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { onPhoto, size, space, stage } from "@photo-vault/design";

import {
  Empty,
  errorText,
  formatWallTime,
  Header,
  IconButton,
  StatusLine,
  ThemeScope,
  useFocused,
  useTranslation,
} from "../../kit";
import type { ScreenProps } from "../../navigation/routes";
import { ItemActionBar, SyncBanner, troubleOf } from "../../session/library";
import { Details } from "./Details";
import { Stage } from "./Stage";
import { Transport } from "./Transport";
import { useCurrentItem } from "./use-current-item";

export function ViewerScreen({ route, navigation }: ScreenProps<"Viewer">) {
  const { t } = useTranslation(["viewer", "common"]);
  const insets = useSafeAreaInsets();
  const focused = useFocused();
  const { row, previous, next, isGone, error, show } = useCurrentItem(route.params);
  const [bare, setBare] = useState(false);
  const [playingLive, setPlayingLive] = useState<string | null>(null);
  const [showDetails, setShowDetails] = useState(false);
  const [player, setPlayer] = useState<VideoPlayer | null>(null);

  useEffect(() => {
    if (isGone && focused) navigation.goBack();
  }, [isGone, focused, navigation]);

  const held = playingLive === row?.id;
  const hold = (on: boolean) => setPlayingLive(on && row ? row.id : null);
  const trouble = row && troubleOf(row);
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
            title={row && (row.sortTime ? formatWallTime(row.sortTime) : t("common:unknownDate"))}
            subtitle={row?.sortTime ? formatWallTime(row.sortTime, "time") : undefined}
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
                <IconButton
                  icon={Info}
                  testID="viewer-details"
                  label={t("details")}
                  onPress={() => setShowDetails(true)}
                />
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
            {trouble && <SyncBanner trouble={trouble} count={1} />}
            {player && <Transport player={player} />}
            <ItemActionBar key={row.id} rows={[row]} />
          </View>
        )}
        {row && showDetails && <Details row={row} onClose={() => setShowDetails(false)} />}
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
