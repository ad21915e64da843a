import { LANGUAGES } from '@election-platform/contract/languages';
import Feather from '@expo/vector-icons/Feather';
import { loadAsync } from 'expo-font';
import { SCRIPTS } from '@/lib/i18n/scripts';
import cyrillic from '../../../assets/fonts/inter-cyrillic.woff2';
import greek from '../../../assets/fonts/inter-greek.woff2';
import latinExtended from '../../../assets/fonts/inter-latin-ext.woff2';
import latin from '../../../assets/fonts/inter-latin.woff2';
import vietnamese from '../../../assets/fonts/inter-vietnamese.woff2';

const WEIGHTS = { Inter_400Regular: '400', Inter_600SemiBold: '600', Inter_700Bold: '700' };
// Fontsource's subsets of variable Inter. Each holds every weight, and is fetched only once one of its letters shows.
const SUBSETS = [
  [cyrillic, 'U+400-45F, U+490-491, U+4B0-4B1, U+2116'],
  [greek, 'U+370-3FF'],
  [latinExtended, 'U+100-2FF, U+1E00-1E9F, U+20A0-20AB, U+20AD-20BF'],
  [vietnamese, 'U+1A0-1A1, U+1AF-1B0, U+1EA0-1EF9'],
  [latin, 'U+0-FF, U+300-327, U+2000-206F, U+20AC, U+2122, U+2191, U+2193, U+2212'],
];

/** A browser on a weak signal shows text at once and swaps the font in. Other languages' scripts use the device's own. */
export function loadFonts(language) {
  const script = SCRIPTS[LANGUAGES[language].script];
  for (const [family, weight] of Object.entries(WEIGHTS)) {
    const own = script ? [[weight === '400' ? script.regular : script.bold, script.unicodeRange]] : [];
    for (const [file, unicodeRange] of [...SUBSETS, ...own])
      document.fonts.add(new FontFace(family, `url("${file}")`, { weight, unicodeRange, display: 'swap' }));
  }
  loadAsync(Feather.font).catch(() => {});
}
