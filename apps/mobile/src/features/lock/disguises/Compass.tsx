import { useEffect, useState } from "react";
import { View } from "react-native";
import { G, Path } from "react-native-svg";

import { watchHeading } from "../../../device/heading";
import { Text, useTheme, useTranslation } from "../../../kit";
import { Dial } from "./Dial";
import { faceStyles } from "./face-styles";

const POINTS = ["north", "east", "south", "west"] as const;

export function Compass() {
  const { colors } = useTheme();
  const { t } = useTranslation("disguise");
  const [heading, setHeading] = useState(0);
  useEffect(() => watchHeading((degrees) => setHeading(Math.round(degrees) % 360)), []);
  return (
    <View style={faceStyles.centre}>
      <Dial marks={POINTS.map((point) => t(`compass.${point}`))} turn={-heading}>
        <G transform={`rotate(${-heading})`}>
          <Path d="M0 -27L5 0H-5z" fill={colors.danger} />
          <Path d="M0 27L5 0H-5z" fill={colors.tertiary} />
        </G>
      </Dial>
      <Text maxFontSizeMultiplier={1} style={faceStyles.figure}>
        {heading}°
      </Text>
      <Text tone="secondary">{t("compass.hint")}</Text>
    </View>
  );
}
