import { useEffect, useState } from "react";
import { View } from "react-native";
import { Line } from "react-native-svg";

import { formatDate, Text, useTheme } from "../../../kit";
import { Dial } from "./Dial";
import { faceStyles } from "./face-styles";

const HOURS = Array.from({ length: 12 }, (_, hour) => String(hour || 12));

export function Clock() {
  const { colors } = useTheme();
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), 1000);
    return () => clearInterval(timer);
  }, []);

  const minutes = now.getMinutes() + now.getSeconds() / 60;
  const hands = [
    { turn: now.getHours() * 30 + minutes / 2, length: 21, width: 2.2, colour: colors.text },
    { turn: minutes * 6, length: 30, width: 1.5, colour: colors.text },
    { turn: now.getSeconds() * 6, length: 40, width: 0.6, colour: colors.pending },
  ];
  return (
    <View style={faceStyles.centre}>
      <Dial marks={HOURS}>
        {hands.map(({ turn, length, width, colour }) => (
          <Line
            key={length}
            y2={-length}
            stroke={colour}
            strokeWidth={width}
            strokeLinecap="round"
            transform={`rotate(${turn})`}
          />
        ))}
      </Dial>
      <Text maxFontSizeMultiplier={1} style={faceStyles.figure}>
        {formatDate(now.getTime(), "time")}
      </Text>
      <Text variant="reading" tone="secondary">
        {formatDate(now.getTime())}
      </Text>
    </View>
  );
}
