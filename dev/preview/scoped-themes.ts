import { useDarkScreenStore } from "@/ui/dark-screen"

const SELECTOR_REPLACEMENTS = new Map([
  [":root, :host", ":root, .light, .dark"],
  [":root:where(.light, .light *)", ".light"],
  [":root:where(.dark, .dark *)", ".dark"],
])

function replaceSelectors(rules: CSSRuleList): void {
  for (const rule of rules) {
    if (rule instanceof CSSStyleRule) {
      const replacement = SELECTOR_REPLACEMENTS.get(rule.selectorText)
      if (replacement) rule.selectorText = replacement
    } else if (rule instanceof CSSGroupingRule) {
      replaceSelectors(rule.cssRules)
    }
  }
}

/**
 * A browser resolves a derived color once, on `:root`, so it ignores Uniwind's `ScopedTheme`.
 * Declaring the variables on each theme scope gives the result that a phone has.
 */
export function enableScopedThemes(): void {
  for (const styleSheet of document.styleSheets) replaceSelectors(styleSheet.cssRules)
  // Sheets, dialogs and toasts are children of the body, outside the element of their scope.
  useDarkScreenStore.subscribe(({ focusedCount }) =>
    document.body.classList.toggle("dark", focusedCount > 0)
  )
}
