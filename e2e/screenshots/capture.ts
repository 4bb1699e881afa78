import * as en from "../../src/i18n/en"
import * as ja from "../../src/i18n/ja"
import { test } from "../support/test"

const ANIMATION_DURATION_MS = 900

const VARIANTS = {
  light: { strings: en, options: {} },
  dark: { strings: en, options: { colorScheme: "dark" } },
  japanese: { strings: ja, options: { locale: "ja-JP" } },
  small: { strings: en, options: { viewport: { width: 320, height: 568 } } },
}

/**
 * Declares a flow that calls `capture(name)` for each state. `strings` holds the UI strings of the
 * variant. Each image is written to screenshots/<name>.<variant>.png.
 */
export function defineScreens(title, runFlow, variantNames = ["light"]) {
  for (const variantName of variantNames) {
    const { strings, options } = VARIANTS[variantName]
    test.describe(variantName, () => {
      test.use(options)
      test(title, async ({ page }) => {
        async function capture(name) {
          await page.waitForTimeout(ANIMATION_DURATION_MS)
          await page.screenshot({ path: `screenshots/${name}.${variantName}.png` })
        }
        await runFlow({ page, capture, strings })
      })
    })
  }
}

/** Like `defineScreens`, also in the dark theme, in Japanese and at 320×568. */
export function defineMainScreens(title, runFlow) {
  defineScreens(title, runFlow, Object.keys(VARIANTS))
}
