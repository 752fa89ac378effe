import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Line, Text as SvgText } from "react-native-svg";

import { fonts } from "@photo-vault/design";

import { useTheme } from "../../../kit";

const DIAMETER = 280;
const TICKS = 60;

interface DialProps {
  /** Spread evenly, clockwise from the top. */
  marks: readonly string[];
  /** Degrees by which the scale is turned. */
  turn?: number;
  /** Drawn on a square of 100 with its centre at 0, 0. */
  children: ReactNode;
}

export function Dial({ marks, turn = 0, children }: DialProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={DIAMETER} height={DIAMETER} viewBox="-50 -50 100 100">
        <Circle r={49} fill={colors.card} stroke={colors.outline} strokeWidth={0.4} />
        <G transform={`rotate(${turn})`} stroke={colors.tertiary} strokeWidth={0.5}>
          {Array.from({ length: TICKS }, (_, tick) => (
            <Line
              key={tick}
              y1={-46}
              y2={tick % 5 ? -44.5 : -42}
              transform={`rotate(${tick * 6})`}
            />
          ))}
        </G>
        {marks.map((mark, index) => {
          const angle = (index / marks.length + turn / 360) * 2 * Math.PI;
          return (
            <SvgText
              key={mark}
              x={35 * Math.sin(angle)}
              y={2.5 - 35 * Math.cos(angle)}
              fill={colors.text}
              fontFamily={fonts.strong}
              fontSize={7}
              textAnchor="middle"
            >
              {mark}
            </SvgText>
          );
        })}
        {children}
        <Circle r={1.8} fill={colors.text} />
      </Svg>
    </View>
  );
}
