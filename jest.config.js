/** Packages that ship untranspiled or ES module code. Each entry is a prefix of a package name. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@formatjs',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
];

function createProject(preset) {
  // Jest accepts watchPlugins only outside a project.
  const { watchPlugins, ...project } = preset;
  return {
    ...project,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.ts?(x)'],
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
    },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/jest/mockNativeModules.js'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [
    createProject(require('jest-expo/ios/jest-preset')),
    createProject(require('jest-expo/android/jest-preset')),
  ],
  // With an empty cache, the first render of a file also transpiles React Native's lazy modules.
  testTimeout: 60_000,
  // On two cores, Jest would otherwise load every file into one process.
  workerIdleMemoryLimit: '1500MB',
};
