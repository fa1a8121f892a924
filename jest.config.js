const NODE_TEST_DIRECTORIES = ["src/lib", "src/data", "src/api", "test/sync", "scripts"].map(
  (directory) => `<rootDir>/${directory}/`,
);

// These packages publish untranspiled JSX or ES modules only.
const TRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "@gorhom",
  "expo",
  "@expo",
  "standard-navigation",
];

const sharedConfig = {
  roots: ["<rootDir>/src", "<rootDir>/test", "<rootDir>/dev", "<rootDir>/scripts"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@assets/(.*)$": "<rootDir>/assets/$1",
    "^@dev/(.*)$": "<rootDir>/dev/$1",
    "^@test/(.*)$": "<rootDir>/test/$1",
    // Jest resolves the icons to .mjs files, which it does not transform.
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    // Metro compiles these from source. Jest would take CommonJS builds whose worklets differ.
    "^@gorhom/bottom-sheet$": "<rootDir>/node_modules/@gorhom/bottom-sheet/src",
    "^react-native-gesture-handler$": "<rootDir>/node_modules/react-native-gesture-handler/src",
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable",
    "^react-native-gesture-handler/jest-utils$":
      "<rootDir>/node_modules/react-native-gesture-handler/src/jestUtils",
  },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSPILED_PACKAGES.join("|")}))`],
};

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    testMatch: ["**/*.test.ts?(x)"],
    testPathIgnorePatterns: NODE_TEST_DIRECTORIES,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: "node",
      testEnvironment: "node",
      testMatch: NODE_TEST_DIRECTORIES.map((directory) => `${directory}**/*.test.ts`),
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
