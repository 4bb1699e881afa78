// Hermes has no Intl.PluralRules, which i18next requires.
import "intl-pluralrules"

import { createInstance } from "i18next"
import { initReactI18next } from "react-i18next"

import * as en from "./en"
import * as ja from "./ja"
import type { Translation } from "./translation"

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

export const i18n = createInstance().use(initReactI18next)

void i18n.init({
  lng: "en",
  resources: {
    en: { translation: { ...en } },
    ja: { translation: { ...ja } satisfies Translation<typeof en> },
  },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt titles.
  interpolation: { escapeValue: false },
})
