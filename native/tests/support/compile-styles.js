const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { execFileSync } = require('node:child_process');
const path = require('node:path');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

/** Compiles the app's classes for phones once, as Metro does, and hands them to every test. */
module.exports = () => {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    {
      cwd: path.join(__dirname, '../..'),
      env: { ...process.env, NATIVEWIND_OS: 'android' },
      stdio: 'pipe',
    },
  );
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  process.env.PHONE_STYLES = JSON.stringify(styles);
};
