// Each weight has its own import path. The package roots would bundle every weight.
import { Newsreader_500Medium_Italic } from '@expo-google-fonts/newsreader/500Medium_Italic';
import { Newsreader_600SemiBold } from '@expo-google-fonts/newsreader/600SemiBold';
import { SchibstedGrotesk_400Regular } from '@expo-google-fonts/schibsted-grotesk/400Regular';
import { SchibstedGrotesk_600SemiBold } from '@expo-google-fonts/schibsted-grotesk/600SemiBold';

export const FONT_ASSETS = {
  Newsreader_500Medium_Italic,
  Newsreader_600SemiBold,
  SchibstedGrotesk_400Regular,
  SchibstedGrotesk_600SemiBold,
};
