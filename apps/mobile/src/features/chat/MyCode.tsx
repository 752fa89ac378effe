import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { encode } from "uqr";

import { contactCode } from "@photo-vault/chat";
import type { Chat } from "@photo-vault/chat";
import { radius, space, themes } from "@photo-vault/design";

import { Text, useTranslation } from "../../kit";
import { useContact } from "./with-chat";

const SIDE = 240;
/** Scanners want dark on light, whatever the theme. */
const { page, text: ink } = themes.light.colors;

export function MyCode({ chat }: { chat: Chat }) {
  const { t } = useTranslation("chat");
  const me = useContact(chat, chat.myId);
  if (!me) return null;
  const { data, size } = encode(contactCode(me), { border: 4 });
  const squares = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : "")),
  );
  return (
    <View style={styles.column}>
      <View role="img" aria-label={t("add.myCode")} testID="my-code" style={styles.code}>
        <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
          <Rect width={size} height={size} fill={page} />
          <Path d={squares.join("")} fill={ink} />
        </Svg>
      </View>
      <Text variant="strong" selectable>
        {me.username}
      </Text>
      <Text variant="caption" tone="secondary" style={styles.note}>
        {t("add.myCodeNote")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: "center", gap: space.xs },
  code: { borderRadius: radius.card, overflow: "hidden", marginBottom: space.xs },
  note: { textAlign: "center" },
});
