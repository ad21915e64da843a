const path = require('node:path');
const { palettes, cssName } = require('./src/lib/theme/palette');

const colors = Object.keys(palettes.light).map((name) => [cssName(name), `var(--${cssName(name)})`]);
const inter = (face) => [face, 'system-ui', 'sans-serif'];

module.exports = {
  content: [path.join(__dirname, 'src/**/*.js')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight of Inter is a family of its own, so `font-bold` chooses a family.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      colors: Object.fromEntries(colors),
      fontFamily: {
        normal: inter('Inter_400Regular'),
        semibold: inter('Inter_600SemiBold'),
        bold: inter('Inter_700Bold'),
      },
    },
  },
};
