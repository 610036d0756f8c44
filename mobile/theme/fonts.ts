// The package's root module would bundle all 14 font files.
import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_500Medium } from '@expo-google-fonts/rubik/500Medium';
import { Rubik_600SemiBold } from '@expo-google-fonts/rubik/600SemiBold';
import { Rubik_700Bold } from '@expo-google-fonts/rubik/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { FontSource } from 'expo-font';
import { fontFamilies } from './tokens';

export const fontSources: Record<string, FontSource> = {
  [fontFamilies.regular]: Rubik_400Regular,
  [fontFamilies.medium]: Rubik_500Medium,
  [fontFamilies.semibold]: Rubik_600SemiBold,
  [fontFamilies.bold]: Rubik_700Bold,
  ...Ionicons.font,
};
