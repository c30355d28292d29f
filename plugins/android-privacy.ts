import { join } from "node:path";

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
  type ConfigPlugin,
} from "expo/config-plugins";

type Element = { $: Record<string, string | undefined> };

const RULES = "data_extraction_rules";
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

const UNWANTED_SERVICES = [
  // ML Kit's metrics. With no backend to discover, their transport discards every event.
  "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery",
  // Has Play services download a photo picker. Old phones use the document picker instead.
  "com.google.android.gms.metadata.ModuleDependencies",
];

/** Tells the manifest merger to drop what a library declares under this name. */
function removal(name: string) {
  return { $: { "android:name": name, "tools:node": "remove", "tools:ignore": "MissingClass" } };
}

/** Prebuild may run over its own output, so an element replaces the one of the same name. */
function including<T extends Element>(elements: T[] | undefined, added: T[]): T[] {
  const names = added.map(({ $ }) => $["android:name"]);
  return [...(elements ?? []).filter(({ $ }) => !names.includes($["android:name"])), ...added];
}

const withNoGoogleTraffic: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = including(application.service, UNWANTED_SERVICES.map(removal));

    // AppCompat otherwise asks Play services for an emoji font at every start.
    const startup = {
      $: {
        "android:name": "androidx.startup.InitializationProvider",
        "android:authorities": "${applicationId}.androidx-startup",
        "android:exported": "false",
        "tools:node": "merge",
        "tools:ignore": "MissingClass",
      },
      "meta-data": [removal("androidx.emoji2.text.EmojiCompatInitializer")],
    };
    const withProviders: typeof application & { provider?: Element[] } = application;
    withProviders.provider = including(withProviders.provider, [startup]);
    return mod;
  });

/** From Android 12, `allowBackup="false"` stops cloud backup but not a move to a new phone. */
const withNoDeviceTransfer: ConfigPlugin = (config) => {
  const withRulesFile = withDangerousMod(config, [
    "android",
    async (mod) => {
      const everything = {
        exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } })),
      };
      await XML.writeXMLAsync({
        path: join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES}.xml`),
        xml: {
          "data-extraction-rules": { "cloud-backup": everything, "device-transfer": everything },
        },
      });
      return mod;
    },
  ]);
  return withAndroidManifest(withRulesFile, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RULES}`;
    return mod;
  });
};

/** The image picker opens the camera on Android 9 and older only with this; later ones need none. */
const withStorageForOldCameras: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const storage = {
      $: {
        "android:name": "android.permission.WRITE_EXTERNAL_STORAGE",
        "android:maxSdkVersion": "28",
        "tools:replace": "android:maxSdkVersion",
      },
    };
    manifest["uses-permission"] = including(manifest["uses-permission"], [storage]);
    return mod;
  });

const withAndroidPrivacy: ConfigPlugin = (config) =>
  withPlugins(config, [withNoGoogleTraffic, withNoDeviceTransfer, withStorageForOldCameras]);

export default withAndroidPrivacy;
