import "@expo/metro-runtime"
import "@/global.css"
import "./preview.css"
import "./back-handler"
import "./emulated-mouse"

import { maybeCompleteAuthSession } from "expo-web-browser"

import { registerApp } from "@/register-app"

import { loadFonts } from "./fonts"
import { ignoreNativeListPropErrors } from "./native-list-props"
import { createPreviewServices } from "./preview-services"
import { enableScopedThemes } from "./scoped-themes"

// In the sign-in popup, this passes the result to the app's window, which then closes the popup.
const isSignInPopup = maybeCompleteAuthSession().type === "success"

if (!isSignInPopup)
  void Promise.all([createPreviewServices(), loadFonts()]).then(([services]) => {
    enableScopedThemes()
    ignoreNativeListPropErrors()
    registerApp(services)
  })
