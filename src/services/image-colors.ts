import { getColors } from "react-native-image-colors"

export async function getImageColors(imageUri: string): Promise<[string, string]> {
  const colors = await getColors(imageUri, { fallback: "#52525b" })
  return colors.platform === "ios"
    ? [colors.background, colors.detail]
    : [colors.vibrant, colors.darkVibrant]
}
