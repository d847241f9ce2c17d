// Each package's index would bundle every weight.
import Eczar_600SemiBold from '@expo-google-fonts/eczar/Eczar_600SemiBold.ttf';
import { Mukta_400Regular } from '@expo-google-fonts/mukta/400Regular';
import { Mukta_600SemiBold } from '@expo-google-fonts/mukta/600SemiBold';

/** For expo-font's `useFonts`. */
export const fonts = { Eczar_600SemiBold, Mukta_400Regular, Mukta_600SemiBold };
