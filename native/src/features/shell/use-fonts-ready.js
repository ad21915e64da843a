import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';

const FONTS = { ...Feather.font, Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

export function useFontsReady() {
  const [loaded, error] = useFonts(FONTS);
  return loaded || Boolean(error);
}
