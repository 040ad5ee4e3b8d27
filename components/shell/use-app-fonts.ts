import { BarlowCondensed_700Bold } from "@expo-google-fonts/barlow-condensed/700Bold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";

import { FONTS } from "@/lib/theme";

/** Returns whether loading has ended. After a failure, system fonts apply. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONTS.regular]: Inter_400Regular,
    [FONTS.semiBold]: Inter_600SemiBold,
    [FONTS.bold]: Inter_700Bold,
    [FONTS.extraBold]: Inter_800ExtraBold,
    [FONTS.display]: BarlowCondensed_700Bold,
    ...MaterialCommunityIcons.font,
  });
  return isLoaded || error !== null;
}
