import { expect, it } from "vitest"

import { withAuthReturnLink } from "../with-auth-return-link"

const CONFIG = { name: "Utaori", slug: "utaori" }

it.each([undefined, "", "utaori://auth/return"])(
  "adds no link for the return URL %j",
  (returnUrl) => {
    expect(withAuthReturnLink(CONFIG, { returnUrl })).toEqual(CONFIG)
  }
)

it("requires iOS 17.4 for an https return URL", () => {
  const config = withAuthReturnLink(CONFIG, { returnUrl: "https://utaori.example/auth" })

  expect(config.ios.deploymentTarget).toBe("17.4")
})

it("names the setting when the return URL is not absolute", () => {
  expect(() => withAuthReturnLink(CONFIG, { returnUrl: "utaori.example/auth" })).toThrow(
    "EXPO_PUBLIC_AUTH_RETURN_URL must be an absolute URL, received utaori.example/auth"
  )
})
