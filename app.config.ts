import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import palettes from "./src/theme/palettes.json";

const BUNDLE_ID = "app.chalktally";

// A debug build loads its bundle from Metro and so needs the INTERNET permission.
const isDebugBuild = process.env.APP_VARIANT === "debug";

const config: ExpoConfig = {
  name: "Chalktally",
  slug: "chalktally",
  version,
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { de: "./assets/locales/de.json" },
  ios: {
    bundleIdentifier: BUNDLE_ID,
    buildNumber: "1",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: BUNDLE_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: palettes.dark.card,
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.VIBRATE",
      ...(isDebugBuild ? [] : ["android.permission.INTERNET"]),
    ],
  },
  plugins: [
    "expo-sqlite",
    "expo-font",
    "@react-native-community/datetimepicker",
    [
      "expo-localization",
      { supportedLocales: ["en", "de"], supportsRTL: false },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission:
          "Chalktally uses the camera to take a photo for a student's record.",
        photosPermission:
          "Chalktally uses the photo you choose for a student's record.",
        microphonePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 160,
        backgroundColor: palettes.light.page,
        dark: {
          image: "./assets/splash-dark.png",
          backgroundColor: palettes.dark.page,
        },
      },
    ],
  ],
};

export default config;
