const UNTRANSPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "nativewind",
  "@shopify/flash-list",
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/{src/services,test/app}/**/*.test.{ts,tsx}"],
    setupFilesAfterEnv: [
      "<rootDir>/test/setup/storage.ts",
      "<rootDir>/test/setup/phone.ts",
    ],
    moduleNameMapper: { "\\.css$": "<rootDir>/test/fakes/stylesheet.js" },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: "node",
      testEnvironment: "<rootDir>/test/setup/timeZoneEnvironment.js",
      testMatch: [
        "<rootDir>/{src/domain,src/actions,src/components,src/translations,test/data}/**/*.test.ts",
      ],
      setupFilesAfterEnv: ["<rootDir>/test/setup/storage.ts"],
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
