// Lint rules for every workspace, including the direction of imports: dev → mobile → domain ← server ← dev.
import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const REACT_FILES = ['mobile/**/*.js', 'dev/preview/**/*.js'];

const NATIVE_MODULES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'expo-camera',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-keep-awake',
  'expo-linking',
  'expo-location',
  'expo-print',
  'expo-secure-store',
  'expo-sharing',
  'react-native-maps',
];

function restrictImports(workspaces, nativeModules = []) {
  const patterns = workspaces.map((workspace) => ({
    regex: `^(@cellhaul/|(\\.\\./)+)${workspace}(/|$)`,
    message: `This workspace must not import from ${workspace}/.`,
  }));
  const paths = nativeModules.map((name) => ({ name, message: 'Only mobile/adapters/ imports a native module.' }));
  return { 'no-restricted-imports': ['error', { patterns, paths }] };
}

export default defineConfig([
  globalIgnores(['**/.expo/', '**/dist/', 'dev/.data/', 'e2e/.output/', 'mobile/android/', 'mobile/ios/']),
  js.configs.recommended,
  { ignores: REACT_FILES, languageOptions: { globals: globals.node } },
  { files: REACT_FILES, extends: [expoConfig] },
  { files: ['mobile/__tests__/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'no-var': 'error',
      'object-shorthand': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['mobile/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'router',
          property: 'push',
          message: 'Use router.navigate: push opens two screens for a double tap.',
        },
      ],
    },
  },
  { files: ['domain/**'], rules: restrictImports(['dev', 'mobile', 'server']) },
  { files: ['server/**'], rules: restrictImports(['dev', 'mobile']) },
  { files: ['mobile/**'], rules: restrictImports(['dev', 'server'], NATIVE_MODULES) },
  { files: ['mobile/adapters/**'], rules: restrictImports(['dev', 'server']) },
  { files: ['mobile/__tests__/**'], rules: restrictImports(['dev']) },
]);
