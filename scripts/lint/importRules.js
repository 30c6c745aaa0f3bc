const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const {importX} = require('eslint-plugin-import-x');
const fs = require('node:fs');

/** A layer imports only the layers after it. */
const APP_LAYERS = [
  'src/app',
  'src/features',
  'src/tracking',
  'src/entities',
  'src/shared',
  'domain',
];
const PRODUCTION_PATHS = [
  'index.js',
  'domain',
  'functions',
  'map',
  'src',
  'web',
];
const DEVELOPMENT_PATHS = ['__tests__', 'bench', 'dev', 'e2e', 'scripts'];

const layerZones = APP_LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: APP_LAYERS.slice(0, index + 1),
  message: `Imports point one way: ${APP_LAYERS.join(' → ')}.`,
}));

const featureZones = fs.readdirSync('src/features').map(feature => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [feature],
  message: 'A feature imports no other feature.',
}));

const zones = [
  ...layerZones,
  ...featureZones,
  {
    target: 'functions',
    from: 'src',
    message: 'The app and the functions share only domain/.',
  },
  {
    target: ['src', 'domain'],
    from: 'functions',
    message: 'The app and the functions share only domain/.',
  },
  {
    target: PRODUCTION_PATHS,
    from: DEVELOPMENT_PATHS,
    message: 'Production code imports no development code.',
  },
];

module.exports = {
  plugins: {'import-x': importX},
  settings: {'import-x/resolver-next': [createTypeScriptImportResolver()]},
  rules: {
    'import-x/no-restricted-paths': ['error', {zones}],
    'import-x/no-duplicates': 'error',
  },
};
