const NODE_TEST_PATTERNS = ["src/lib/", "src/data/", "src/api/", "test/sync/", "scripts/"].map(
  (directory) => `<rootDir>/${directory}**/*.test.ts`,
);

// These packages publish untranspiled JSX or ES modules only.
const TRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "@gorhom",
  "expo",
  "@expo",
  "lucide-react-native",
  "standard-navigation",
];

const sharedConfig = {
  roots: ["<rootDir>/src", "<rootDir>/test", "<rootDir>/dev", "<rootDir>/scripts"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@assets/(.*)$": "<rootDir>/assets/$1",
    "^@dev/(.*)$": "<rootDir>/dev/$1",
    "^@test/(.*)$": "<rootDir>/test/$1",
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
    testMatch: ["**/*.test.ts?(x)", ...NODE_TEST_PATTERNS.map((pattern) => `!${pattern}`)],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: "node",
      testEnvironment: "node",
      testMatch: NODE_TEST_PATTERNS,
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
