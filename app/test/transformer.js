// A Jest transformer that uses SWC, and Babel only for the files that need a plugin of babel-preset-expo.
const swcJest = require('@swc/jest');
const preset = require('jest-expo/jest-preset');

/** A widget layout, or a Reanimated hook that needs a compiled worklet. */
const BABEL_SOURCE_PATTERN = /^\s*'widget';|\buseAnimated(Style|Props)\(/m;
const TEST_PATH_PATTERN = /(app\/test\/.*|\.test)\.tsx?$/;

const TYPESCRIPT = { syntax: 'typescript' };
const FLOW = { syntax: 'flow', all: true, jsx: true, enums: true, components: true };

function createSwcTransformer({ parser, platform, hasLazyImports }) {
  return swcJest.createTransformer({
    jsc: {
      parser,
      transform: {
        react: { runtime: 'automatic' },
        // React Native has class fields that only give a type to an inherited property.
        useDefineForClassFields: parser !== FLOW,
        // babel-preset-expo inlines this variable too.
        optimizer: {
          simplify: false,
          globals: { envs: [], vars: { 'process.env.EXPO_OS': JSON.stringify(platform) } },
        },
      },
    },
    // Evaluates each module on first use, as `inlineRequires` does in app/metro.config.js.
    module: { lazy: hasLazyImports && { patterns: ['.*'] } },
    sourceMaps: true,
  });
}

function createBabelTransformer(platform) {
  const [babelJestPath, options] = preset.transform['\\.[jt]sx?$'];
  return require(babelJestPath).createTransformer({ ...options, caller: { ...options.caller, platform } });
}

function createTransformer({ platform }) {
  const babel = createBabelTransformer(platform);
  const flow = createSwcTransformer({ parser: FLOW, platform, hasLazyImports: true });
  const typescript = createSwcTransformer({ parser: TYPESCRIPT, platform, hasLazyImports: true });
  // The imports of a test can register hooks, which Jest rejects once a test has started.
  const testCode = createSwcTransformer({ parser: TYPESCRIPT, platform, hasLazyImports: false });

  function selectTransformer(source, path) {
    if (BABEL_SOURCE_PATTERN.test(source)) return babel;
    if (TEST_PATH_PATTERN.test(path)) return testCode;
    return /\.tsx?$/.test(path) ? typescript : flow;
  }

  return {
    getCacheKey: (source, path, options) =>
      selectTransformer(source, path).getCacheKey(source, path, options),
    process: (source, path, options) => selectTransformer(source, path).process(source, path, options),
  };
}

module.exports = { createTransformer };
