import "@expo/metro-runtime"
import "@/global.css"
import "./preview.css"

import { registerApp } from "@/register-app"

import { loadFonts } from "./fonts"
import { createPreviewServices } from "./preview-services"
import { enableScopedThemes } from "./scoped-themes"

void Promise.all([createPreviewServices(), loadFonts()]).then(([services]) => {
  enableScopedThemes()
  registerApp(services)
})
