import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { loadAsync } from 'expo-font';
import { SCRIPTS } from '@/lib/i18n/scripts';

const FONTS = { ...Feather.font, Inter_400Regular, Inter_600SemiBold, Inter_700Bold };
for (const [name, { regular, bold }] of Object.entries(SCRIPTS))
  Object.assign(FONTS, { [`${name}-regular`]: regular, [`${name}-bold`]: bold });

/** The phone's own font stands in for any that fails. */
export const loadFonts = () => loadAsync(FONTS).catch(() => {});
