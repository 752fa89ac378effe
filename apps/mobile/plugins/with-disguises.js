const { mkdir, writeFile } = require("node:fs/promises");
const { join } = require("node:path");
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require("expo/config-plugins");

const grounds = require("./icon-grounds.json");

const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const disguises = ["Calculator", "Notes", "Weather", "Clock", "Compass"];

/** The launcher shows these in the phone's own language, in the order of `disguises`. */
const labels = {
  values: disguises,
  "values-de": ["Rechner", "Notizen", "Wetter", "Uhr", "Kompass"],
  "values-es": ["Calculadora", "Notas", "Tiempo", "Reloj", "Brújula"],
  "values-fr": ["Calculatrice", "Notes", "Météo", "Horloge", "Boussole"],
  "values-it": ["Calcolatrice", "Note", "Meteo", "Orologio", "Bussola"],
  "values-pt": ["Calculadora", "Notas", "Tempo", "Relógio", "Bússola"],
};

const labelOf = (name) => `disguise_${name.toLowerCase()}`;

function iconOf(name) {
  const file = `./assets/icons/${name.toLowerCase()}`;
  const backgroundColor = grounds[name.toLowerCase()];
  return {
    name,
    ios: `${file}.png`,
    android: { foregroundImage: `${file}-mark.png`, backgroundColor },
  };
}

function withLabels(config) {
  const write = async (mod) => {
    for (const [values, words] of Object.entries(labels)) {
      const folder = join(mod.modRequest.platformProjectRoot, "app/src/main/res", values);
      const strings = disguises.map(
        (name, index) => `  <string name="${labelOf(name)}">${words[index]}</string>\n`,
      );
      await mkdir(folder, { recursive: true });
      await writeFile(
        join(folder, "disguises.xml"),
        `<resources>\n${strings.join("")}</resources>\n`,
      );
    }
    return mod;
  };
  return withDangerousMod(config, ["android", write]);
}

/**
 * The library's aliases keep the app's real name, and choosing one turns off the activity that
 * takes shares and links. So each alias gets a name of its own and all of that activity's filters.
 */
function withWholeAliases(config) {
  return withAndroidManifest(config, (mod) => {
    const filters = getMainActivityOrThrow(mod.modResults)["intent-filter"];
    for (const alias of getMainApplicationOrThrow(mod.modResults)["activity-alias"]) {
      const name = alias.$["android:name"].replace(".MainActivity", "");
      alias.$["android:label"] = `@string/${labelOf(name)}`;
      alias.$["android:roundIcon"] = alias.$["android:icon"];
      alias["intent-filter"] = structuredClone(filters);
    }
    return mod;
  });
}

// Manifest changes run last to first. So this plugin is listed before any that adds a filter.
module.exports = (config) =>
  withPlugins(config, [
    withWholeAliases,
    withLabels,
    ["expo-alternate-app-icons", disguises.map(iconOf)],
  ]);
