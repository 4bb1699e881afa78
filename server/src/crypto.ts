import { createHash, createHmac, randomBytes } from "node:crypto"

/** Returns 256 random bits as base64url. */
export function generateToken(): string {
  return randomBytes(32).toString("base64url")
}

/** Returns the SHA-256 of `text` as base64url, which is also PKCE's S256 transformation. */
export function computeHash(text: string): string {
  return createHash("sha256").update(text).digest("base64url")
}

/** For values that could be enumerated against an unkeyed hash, such as an IP address. */
export function computeKeyedHash(hashKey: string, text: string): string {
  return createHmac("sha256", hashKey).update(text).digest("base64url")
}
