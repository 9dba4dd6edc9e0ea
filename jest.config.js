const { transform, transformIgnorePatterns } = require("jest-expo/ios/jest-preset");
const { availableParallelism } = require("node:os");

// Packages that ship only ES modules or untranspiled JSX, beyond those that the preset lists.
const UNTRANSPILED_PACKAGES = ["@rn-primitives", "uuid"];
const [ignoredPackagesPattern, ...otherIgnorePatterns] = transformIgnorePatterns;

const common = {
  roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/locales", "<rootDir>/plugins"],
  transformIgnorePatterns: [
    ignoredPackagesPattern.replace("(?!(", `(?!(${UNTRANSPILED_PACKAGES.join("|")}|`),
    ...otherIgnorePatterns,
  ],
};

function createPhoneProject(platform) {
  return {
    ...common,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx", "<rootDir>/src/lib/platform/**/*.test.ts"],
    setupFilesAfterEnv: ["<rootDir>/dev/testing/setup-native-mocks.js"],
  };
}

module.exports = {
  // The first route test in a worker transpiles the whole app.
  testTimeout: 60_000,
  // The default leaves a core idle, which halves the speed of a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    {
      ...common,
      displayName: "logic",
      testMatch: ["**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/src/lib/platform/"],
      moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
      transform,
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
