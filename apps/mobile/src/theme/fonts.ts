import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_400Regular_Italic } from "@expo-google-fonts/figtree/400Regular_Italic";
import { Figtree_500Medium } from "@expo-google-fonts/figtree/500Medium";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";

import { fontFamily } from "./typography";

export const FONT_ASSETS = {
  [fontFamily.regular]: Figtree_400Regular,
  [fontFamily.italic]: Figtree_400Regular_Italic,
  [fontFamily.medium]: Figtree_500Medium,
  [fontFamily.semibold]: Figtree_600SemiBold,
  [fontFamily.bold]: Figtree_700Bold,
  ...Ionicons.font,
};
