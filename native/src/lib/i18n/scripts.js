import { NotoNaskhArabic_400Regular } from '@expo-google-fonts/noto-naskh-arabic/400Regular';
import { NotoNaskhArabic_700Bold } from '@expo-google-fonts/noto-naskh-arabic/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';

/** The scripts that Inter lacks. `leading` is the least line height, in font sizes, that clips no letter. */
export const SCRIPTS = {
  arabic: {
    letters: /[\u0600-\u06ff\u0750-\u077f\ufb50-\ufdff\ufe70-\ufefc]/,
    unicodeRange: 'U+600-6FF, U+750-77F, U+200C-200D, U+FB50-FDFF, U+FE70-FEFC',
    leading: 1.7,
    regular: NotoNaskhArabic_400Regular,
    bold: NotoNaskhArabic_700Bold,
  },
  devanagari: {
    letters: /[\u0900-\u097f]/,
    unicodeRange: 'U+900-97F, U+200C-200D',
    leading: 1.5,
    regular: NotoSansDevanagari_400Regular,
    bold: NotoSansDevanagari_600SemiBold,
  },
};
