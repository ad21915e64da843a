import { startsRightToLeft } from '@election-platform/contract/bidi';
import { Platform } from 'react-native';
import { currentDirection } from './index';
import { SCRIPTS } from './scripts';

const WEB = Platform.OS === 'web';
// For scripts whose letters differ by dots and small marks.
const SMALLEST_LEGIBLE = 13;
const PLAIN_LATIN = /^[\0-\u058f\u2000-\u2065]*$/;

export const isMirrored = () => currentDirection() === 'rtl';

/** For a view whose content runs left to right in every language, such as a map. A browser also needs `dir="ltr"`. */
export const NEVER_MIRRORED = WEB ? {} : { direction: 'ltr' };

// A mirrored phone swaps a text's sides itself, though Android leaves an input's alone.
function sideOf(className, swapsSides) {
  if (className.includes('text-center')) return 'center';
  return className.includes('text-end') !== (isMirrored() && !swapsSides) ? 'right' : 'left';
}

function fontFor(text, className) {
  const name = Object.keys(SCRIPTS).find((each) => SCRIPTS[each].letters.test(text));
  if (!name) return undefined;
  const size = Math.max(SMALLEST_LEGIBLE, /.*text-\[(\d+)px\]/.exec(className)?.[1]);
  return {
    ...(size && { fontSize: size, lineHeight: Math.ceil(size * SCRIPTS[name].leading) }),
    // Spacing would break the joins between letters.
    letterSpacing: 0,
    // A browser chooses a font letter by letter.
    ...(!WEB && { fontFamily: `${name}-${/font-(semi)?bold/.test(className) ? 'bold' : 'regular'}` }),
  };
}

/** Gives text the direction and the font of its own script, and the alignment that its classes ask for. */
export function textStyle(text, className, { isInput } = {}) {
  const mirrored = isMirrored();
  if (!mirrored && PLAIN_LATIN.test(text) && !className.includes('text-end')) return undefined;
  const rightToLeft = text ? startsRightToLeft(text) : mirrored;
  const classes = rightToLeft && !mirrored ? `${className} text-end` : className;
  return {
    writingDirection: rightToLeft ? 'rtl' : 'ltr',
    textAlign: sideOf(classes, Platform.select({ ios: true, android: !isInput, web: false })),
    ...fontFor(text, className),
  };
}
