import Languages from "lucide-react-native/icons/languages";
import Palette from "lucide-react-native/icons/palette";
import { StyleSheet, View } from "react-native";

import { radius, size, themeNames, themes } from "@photo-vault/design";
import type { ThemeName } from "@photo-vault/design";

import {
  chooseOption,
  languages,
  LinkRow,
  setLanguage,
  setTheme,
  useLanguage,
  useThemeName,
  useTranslation,
} from "../../kit";
import type { Language } from "../../kit";

/** The theme's page, with its main button on it. */
function Swatch({ name }: { name: ThemeName }) {
  const { page, fill, tertiary } = themes[name].colors;
  return (
    <View style={[styles.swatch, { backgroundColor: page, borderColor: tertiary }]}>
      <View style={[styles.dot, { backgroundColor: fill }]} />
    </View>
  );
}

export function ThemeRow() {
  const { t } = useTranslation("settings");
  const selected = useThemeName();

  async function choose() {
    const options = themeNames.map((value) => ({
      value,
      label: t(`themes.${value}`),
      leading: <Swatch name={value} />,
    }));
    const chosen = await chooseOption({ title: t("theme"), options, selected });
    if (chosen) setTheme(chosen);
  }

  return (
    <LinkRow
      icon={Palette}
      label={t("theme")}
      value={t(`themes.${selected}`)}
      testID="setting-theme"
      onPress={() => void choose()}
    />
  );
}

export function LanguageRow() {
  const { t } = useTranslation("settings");
  const selected = useLanguage();

  async function choose() {
    const codes = Object.keys(languages) as Language[];
    const options = codes.map((value) => ({ value, label: languages[value].name }));
    const chosen = await chooseOption({ title: t("language"), options, selected });
    if (chosen) await setLanguage(chosen);
  }

  return (
    <LinkRow
      icon={Languages}
      label={t("language")}
      value={languages[selected].name}
      testID="setting-language"
      onPress={() => void choose()}
    />
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    borderWidth: size.border,
  },
  dot: { width: 14, height: 14, borderRadius: radius.round },
});
