const { readFile } = require('node:fs/promises');
const path = require('node:path');

const postcss = require('postcss');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');
const tailwindcss = require('tailwindcss');

/** Compiles global.css as Metro does for a phone. Workers receive it through the environment. */
module.exports = async function compileStylesheet(_globalConfig, { rootDir }) {
  // Jest runs this once for both presets. The classes in use compile alike for iOS and Android.
  process.env.NATIVEWIND_OS = 'ios';
  const inputPath = path.join(rootDir, 'global.css');
  const processor = postcss([tailwindcss(path.join(rootDir, 'tailwind.config.js'))]);
  const { css } = await processor.process(await readFile(inputPath), { from: inputPath });
  process.env.NATIVE_STYLESHEET = JSON.stringify(cssToReactNativeRuntime(css, { inlineRem: 16 }));
};
