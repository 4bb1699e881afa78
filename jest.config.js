const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "heroui-native",
  "uniwind",
  "standard-navigation",
  "@lodev09",
  "@legendapp",
  "@paralleldrive",
  "@noble",
  "music-metadata|strtok3|token-types|media-typer|win-guid|@borewit",
]

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src"],
    testMatch: ["**/*.test.tsx"],
    resolver: "react-native-reanimated/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/dev/testing/jest-setup.js"],
    transform: {
      // music-metadata loads its parsers with import(), which Metro resolves and Jest does not.
      "/music-metadata/.+\\.js$": [
        "babel-jest",
        {
          presets: [require.resolve("expo/internal/babel-preset")],
          plugins: [require.resolve("@babel/plugin-transform-dynamic-import")],
        },
      ],
    },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      // expo-router's test set-up installs this mock, which lacks frame callbacks and reactions.
      "^react-native-reanimated/mock$": "<rootDir>/dev/testing/actual-reanimated.js",
    },
  }
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // With a cold cache, the first test of a worker transforms the whole app.
  testTimeout: 600_000,
  // Each test file loads the app again, so a worker is replaced once it has grown.
  workerIdleMemoryLimit: "1.5GB",
}
