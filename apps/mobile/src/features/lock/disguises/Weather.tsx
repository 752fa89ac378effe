import dayjs from "dayjs";
import Cloud from "lucide-react-native/icons/cloud";
import CloudRain from "lucide-react-native/icons/cloud-rain";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import Sun from "lucide-react-native/icons/sun";
import { useState } from "react";
import { View } from "react-native";

import { Icon, Rows, Text, useLanguage, useTranslation, ValueRow } from "../../../kit";
import { faceStyles } from "./face-styles";

const skies = { sunny: Sun, partlyCloudy: CloudSun, cloudy: Cloud, showers: CloudRain };
const SKY_CYCLE = ["partlyCloudy", "sunny", "sunny", "cloudy", "showers", "cloudy"] as const;
const DAYS = 6;

/** Made up from the date alone: mild, in step with a northern year, and the same all day. */
function forecastFor(date: dayjs.Dayjs) {
  const day = date.diff(date.startOf("year"), "day");
  const high = Math.round(15 - 9 * Math.cos(((day - 15) / 365) * 2 * Math.PI) + 3 * Math.sin(day));
  const sky = SKY_CYCLE[(day + (day >> 2)) % SKY_CYCLE.length] ?? "cloudy";
  return { date, sky, high, low: high - 5 - (day % 3) };
}

export function Weather() {
  const { t } = useTranslation("disguise");
  const weekday = new Intl.DateTimeFormat(useLanguage(), { weekday: "long" });
  const [now] = useState(() => dayjs());
  const today = forecastFor(now);
  const warmth = (1 - Math.cos(((now.hour() - 3) / 24) * 2 * Math.PI)) / 2;
  const week = Array.from({ length: DAYS }, (_, index) => forecastFor(now.add(index + 1, "day")));
  return (
    <>
      <View style={faceStyles.centre}>
        <Icon icon={skies[today.sky]} size={72} />
        <Text maxFontSizeMultiplier={1} style={faceStyles.figure}>
          {Math.round(today.low + warmth * (today.high - today.low))}°
        </Text>
        <Text variant="reading">{t(`weather.${today.sky}`)}</Text>
        <Text tone="secondary">{t("weather.range", today)}</Text>
      </View>
      <Rows>
        {week.map(({ date, sky, high, low }) => (
          <ValueRow
            key={date.day()}
            icon={skies[sky]}
            label={weekday.format(date.toDate())}
            value={`${high}° / ${low}°`}
          />
        ))}
      </Rows>
    </>
  );
}
