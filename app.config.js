const { version } = require("./package.json");

const APPLICATION_ID = "app.finalsix";

// Tokens of lib/theme.ts, which this file cannot import.
const PRIMARY_COLOR = "#2457b3";
const LIGHT_BACKGROUND = "#f4f6f8";
const DARK_BACKGROUND = "#0d1420";

module.exports = {
  name: "Final Six",
  slug: "final-six",
  version,
  description:
    "Plays simulated ballroom competition finals from a dancer's own music.",
  platforms: ["ios", "android"],
  scheme: "finalsix",
  icon: "./assets/images/icon.png",
  primaryColor: PRIMARY_COLOR,
  orientation: "default",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: "1",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: "./assets/images/android-icon-foreground.png",
      backgroundImage: "./assets/images/android-icon-background.png",
      monochromeImage: "./assets/images/android-icon-monochrome.png",
    },
    // INTERNET stays, because a development build loads its code from Metro.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
    predictiveBackGestureEnabled: false,
  },
  plugins: [
    "expo-router",
    "expo-asset",
    "expo-font",
    "expo-sqlite",
    "expo-status-bar",
    [
      "expo-audio",
      {
        enableBackgroundPlayback: true,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    // This library only decodes. expo-audio owns background playback.
    [
      "react-native-audio-api",
      {
        iosBackgroundMode: false,
        androidForegroundService: false,
        androidPermissions: [],
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-light.png",
        imageWidth: 140,
        backgroundColor: LIGHT_BACKGROUND,
        dark: {
          image: "./assets/images/splash-dark.png",
          backgroundColor: DARK_BACKGROUND,
        },
      },
    ],
  ],
  experiments: { typedRoutes: true },
};
