const { version } = require("../package.json");

const APPLICATION_ID = "app.fifthwise";

/** The Expo config. `repositoryRoot` is relative to the Expo project root, which may be dev/. */
function createAppConfig(repositoryRoot) {
  const getImagePath = (name) => `${repositoryRoot}/assets/images/${name}.png`;
  return {
    name: "Fifthwise",
    slug: "fifthwise",
    scheme: "fifthwise",
    version,
    platforms: ["ios", "android"],
    userInterfaceStyle: "automatic",
    icon: getImagePath("icon"),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      // AsyncStorage is left out of backups by default, and it holds the user's songs.
      infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: getImagePath("adaptive-icon"),
        monochromeImage: getImagePath("monochrome-icon"),
        backgroundColor: "#1c1917",
      },
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.SYSTEM_ALERT_WINDOW",
      ],
    },
    plugins: [
      [
        "expo-audio",
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      // A right-to-left system language would otherwise mirror bars, fretboards and keyboards.
      ["expo-localization", { supportsRTL: false }],
      ["expo-secure-store", { configureAndroidBackup: false, faceIDPermission: false }],
      ["expo-screen-orientation", { initialOrientation: "PORTRAIT_UP" }],
      [
        "expo-splash-screen",
        {
          image: getImagePath("splash-light"),
          imageWidth: 160,
          backgroundColor: "#ffffff",
          dark: { image: getImagePath("splash-dark"), backgroundColor: "#000000" },
        },
      ],
      `${repositoryRoot}/config/withAndroidSongStorage`,
    ],
  };
}

module.exports = { createAppConfig };
