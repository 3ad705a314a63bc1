const expoPreset = require("jest-expo/jest-preset");

const ES_MODULE_PACKAGES = ["@shopify/flash-list", "marked", "remend"];

// The device's zone differs from the test profile's, so code that confuses the two fails.
process.env.TZ = "Asia/Tokyo";

/** @type {import("jest").Config} */
module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/test"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@dev/(.*)$": "<rootDir>/dev/$1",
    "^@test/(.*)$": "<rootDir>/test/$1",
    // remend exports only an `import` condition, which Jest does not resolve.
    "^remend$": "<rootDir>/../../node_modules/remend/dist/index.js",
  },
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES.join("|")}|`),
  ),
  // The first test of a file loads every route, and transforms it too if the cache is cold.
  testTimeout: 120_000,
};
