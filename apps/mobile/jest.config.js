const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gluestack-ui',
  'nativewind',
  '@rnmapbox',
  '@notifee',
  '@shopify/flash-list',
  'lucide-react-native',
];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
    ],
    moduleNameMapper: {
      '\\.(css|wav)$': '<rootDir>/test/device/asset.js',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@assets/(.*)$': '<rootDir>/assets/$1',
      // The presets pick axios's browser build, which has nothing to send with under Jest.
      '^axios$': require.resolve('axios'),
    },
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 300_000, maxWorkers: 2 };
