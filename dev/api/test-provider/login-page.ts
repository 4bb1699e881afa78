import type { AuthProvider } from "@utaori/api-contract"

const PROVIDER_NAMES: Record<AuthProvider, string> = { google: "Google", apple: "Apple" }

const TEST_ACCOUNTS = [
  { name: "Aoi", color: "#8fd3ff" },
  { name: "Ben", color: "#ffd76e" },
  { name: "Chika", color: "#ffa3cf" },
]

const STYLE = `
  :root { color-scheme: light dark; --background: #fff; --foreground: #18181b; --fill: #f4f4f5; --muted: #63636b }
  @media (prefers-color-scheme: dark) {
    :root { --background: #09090b; --foreground: #fcfcfc; --fill: #18181b; --muted: #a1a1aa }
  }
  * { box-sizing: border-box; margin: 0 }
  body { display: grid; place-items: center; min-height: 100dvh; padding: 24px;
    background: var(--background); color: var(--foreground); font: 16px/1.5 system-ui, sans-serif }
  form { display: grid; gap: 8px; width: 100%; max-width: 360px }
  h1 { font-size: 24px; font-weight: 600 }
  p { margin-bottom: 16px; color: var(--muted) }
  button { display: flex; align-items: center; gap: 14px; min-height: 64px; padding: 0 12px; border: 0;
    border-radius: 24px; background: var(--fill); color: inherit; font: inherit; font-weight: 500; cursor: pointer }
  button:active { opacity: 0.6 }
  button:last-child { justify-content: center; background: none; color: var(--muted) }
  span { display: grid; place-items: center; width: 40px; height: 40px; border-radius: 50%; color: #18181b; font-weight: 600 }
`

/** Each button posts to the page's own URL. Cancel posts no `account`. */
export function renderLoginPage(provider: AuthProvider): string {
  const accountButtons = TEST_ACCOUNTS.map(
    ({ name, color }) => `
      <button name="account" value="${name}">
        <span aria-hidden="true" style="background: ${color}">${name[0]}</span>Continue as ${name}
      </button>`
  )
  return `<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <link rel="icon" href="data:,">
    <title>${PROVIDER_NAMES[provider]} test sign-in</title>
    <style>${STYLE}</style>
    <form method="post">
      <h1>Choose a test account</h1>
      <p>This page stands in for ${PROVIDER_NAMES[provider]} while you develop Utaori.</p>
      ${accountButtons.join("")}
      <button>Cancel</button>
    </form>`
}
