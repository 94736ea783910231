import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular'
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium'
import { IBMPlexSans_700Bold } from '@expo-google-fonts/ibm-plex-sans/700Bold'
import Ionicons from '@expo/vector-icons/Ionicons'

import { FONT_FAMILIES } from './scales'

export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: IBMPlexSans_400Regular,
  [FONT_FAMILIES.medium]: IBMPlexSans_500Medium,
  [FONT_FAMILIES.bold]: IBMPlexSans_700Bold,
  ...Ionicons.font,
}
