import { ScrollView, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { radius, size, space } from "@photo-vault/design";
import { stickers } from "@photo-vault/studio";
import type { Sticker } from "@photo-vault/studio";

import { makeStyles, Tap, useTranslation } from "../../kit";

const names = Object.keys(stickers) as Sticker[];
const ICON = 30;

export function StickerTray({ onPick }: { onPick: (sticker: Sticker) => void }) {
  const { t } = useTranslation("studio");
  const styles = useStyles();
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {names.map((name) => (
          <Tap
            key={name}
            testID={`sticker-${name}`}
            aria-label={t(`compose.sticker.${name}`)}
            onPress={() => onPick(name)}
            style={styles.sticker}
          >
            <Svg width={ICON} height={ICON} viewBox={`0 0 ${stickers[name].width} 100`}>
              {stickers[name].shapes.map(([path, colour]) => (
                <Path key={path} d={path} fill={colour} />
              ))}
            </Svg>
          </Tap>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  sticker: {
    width: size.touch,
    height: size.touch,
    marginRight: space.xs + 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    backgroundColor: colors.secondary,
  },
}));
