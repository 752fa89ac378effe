const { mkdir, writeFile } = require("node:fs/promises");
const { join } = require("node:path");
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
} = require("expo/config-plugins");

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const exclusions = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n");

const extractionRules = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${exclusions}
  </cloud-backup>
  <device-transfer>
${exclusions}
  </device-transfer>
</data-extraction-rules>
`;

function editManifest(config, edit) {
  return withAndroidManifest(config, (mod) => {
    edit(getMainApplicationOrThrow(mod.modResults), mod.modResults.manifest);
    return mod;
  });
}

/** From Android 12, `allowBackup="false"` no longer stops a transfer to a new phone. */
function withoutTransfer(config) {
  const writeRules = async (mod) => {
    const folder = join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
    await mkdir(folder, { recursive: true });
    await writeFile(join(folder, "no_extraction.xml"), extractionRules);
    return mod;
  };
  return editManifest(withDangerousMod(config, ["android", writeRules]), (application) => {
    application.$["android:dataExtractionRules"] = "@xml/no_extraction";
  });
}

/** expo-notifications links Firebase, though local notifications do not need it. */
function withoutFirebase(config) {
  const name = "com.google.firebase.provider.FirebaseInitProvider";
  return editManifest(config, (application) => {
    const others = (application.provider ?? []).filter(({ $ }) => $["android:name"] !== name);
    const authorities = "${applicationId}.firebaseinitprovider";
    application.provider = [
      ...others,
      { $: { "android:name": name, "android:authorities": authorities, "tools:node": "remove" } },
    ];
    addMetaDataItemToMainApplication(application, "firebase_messaging_auto_init_enabled", "false");
  });
}

/** expo-camera's document scanner is ML Kit, which reports to Google. */
function withoutDocumentScanner(config) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      "expo.camera.document-scanner-enabled",
      "false",
    );
    return mod;
  });
}

/** expo-screen-capture declares this permission for Android 13 only; merging must not keep that cap. */
function withUncappedPhotoAccess(config) {
  const name = "android.permission.READ_MEDIA_IMAGES";
  return editManifest(config, (_application, manifest) => {
    manifest["uses-permission"] = [
      ...manifest["uses-permission"].filter(({ $ }) => $["android:name"] !== name),
      { $: { "android:name": name, "tools:node": "replace" } },
    ];
  });
}

module.exports = (config) =>
  withPlugins(config, [
    withoutTransfer,
    withoutFirebase,
    withoutDocumentScanner,
    withUncappedPhotoAccess,
  ]);
