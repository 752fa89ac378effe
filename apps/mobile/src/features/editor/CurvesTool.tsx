import { useState } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { size } from "@photo-vault/design";
import { curveAt, straightCurves } from "@photo-vault/studio";
import type { Curves } from "@photo-vault/studio";

import { Chips, makeStyles, useTheme, useTranslation } from "../../kit";
import { Handle } from "../../session/studio";
import { PlanBanner, usePaidPlan } from "./PlanBanner";

const HEIGHT = 140;
const SEGMENTS = 48;
const pointNames = ["blacks", "shadows", "midtones", "highlights", "whites"] as const;
const channels = Object.keys(straightCurves) as (keyof Curves)[];

export function CurvesTool(props: { value: Curves | null; onChange: (value: Curves) => void }) {
  const { t } = useTranslation("studio");
  const styles = useStyles();
  const { colors } = useTheme();
  const paid = usePaidPlan();
  const [channel, setChannel] = useState<keyof Curves>("all");
  const [width, setWidth] = useState(0);
  if (!paid) return paid === false && <PlanBanner tool="curves" />;

  const curves = props.value ?? straightCurves;
  const points = curves[channel];
  const box = { width, height: HEIGHT };
  const line = Array.from({ length: SEGMENTS + 1 }, (_, step) => step / SEGMENTS)
    .map((input) => `${input * width} ${(1 - curveAt(points, input)) * HEIGHT}`)
    .join("L");
  const set = (index: number, level: number) =>
    props.onChange({ ...curves, [channel]: points.map((old, at) => (at === index ? level : old)) });
  return (
    <>
      <Chips
        options={channels.map((value) => ({ value, label: t(`editor.channel.${value}`) }))}
        value={channel}
        onChange={setChannel}
      />
      <View style={styles.graph} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg {...box} pointerEvents="none">
          <Path d={`M0 ${HEIGHT}L${width} 0`} stroke={colors.tertiary} strokeDasharray="3 4" />
          <Path d={`M${line}`} fill="none" stroke={colors.text} strokeWidth={2} />
        </Svg>
        {pointNames.map((name, index) => (
          <Handle
            key={name}
            label={t(`editor.curvePoint.${name}`)}
            box={box}
            at={{ x: index / (points.length - 1), y: 1 - (points[index] ?? 0) }}
            onMove={({ y }) => set(index, 1 - y)}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  graph: { height: HEIGHT, margin: size.touch / 3, backgroundColor: colors.card },
}));
