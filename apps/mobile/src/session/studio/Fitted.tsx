import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { size } from "@photo-vault/design";
import type { Size } from "@photo-vault/studio";

/** The largest box of these proportions that fits, with room around it for handles. */
export function Fitted({ to, children }: { to: Size; children: (box: Size) => ReactNode }) {
  const [room, setRoom] = useState<Size>();
  const scale = room && Math.min(room.width / to.width, room.height / to.height);
  const box = scale ? { width: to.width * scale, height: to.height * scale } : undefined;
  return (
    <View
      testID="picture-room"
      style={styles.room}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {box && (
        <View testID="picture" style={[styles.box, box]}>
          {children(box)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, margin: size.touch / 2, alignItems: "center", justifyContent: "center" },
  box: { position: "absolute", userSelect: "none" },
});
