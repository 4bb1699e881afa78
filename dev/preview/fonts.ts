import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular"
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium"
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold"
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold"
import { Asset } from "expo-asset"

const FONT_MODULES_BY_WEIGHT = {
  400: Inter_400Regular,
  500: Inter_500Medium,
  600: Inter_600SemiBold,
  700: Inter_700Bold,
}

/** Registers the font family that a phone build embeds. */
export async function loadFonts(): Promise<void> {
  const fontFaces = Object.entries(FONT_MODULES_BY_WEIGHT).map(
    ([weight, fontModule]) =>
      new FontFace("Inter", `url("${Asset.fromModule(fontModule).uri}")`, { weight })
  )
  await Promise.all(fontFaces.map(async (fontFace) => document.fonts.add(await fontFace.load())))
}
