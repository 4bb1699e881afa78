/** Why a request failed. Each reason has a message for the user in `online.errors`. */
export type FailureReason =
  | "unreachable"
  | "timeout"
  | "signedOut"
  | "notFound"
  | "tooLarge"
  | "invalidLyrics"
  | "rateLimited"
  | "server"
  | "unexpected"

const REASONS_BY_STATUS: Record<number, FailureReason> = {
  401: "signedOut",
  404: "notFound",
  413: "tooLarge",
  422: "invalidLyrics",
  429: "rateLimited",
}

const PERMANENT_REASONS: FailureReason[] = ["signedOut", "notFound", "tooLarge", "invalidLyrics"]

export class RequestError extends Error {
  readonly reason: FailureReason

  constructor(reason: FailureReason, message: string, options?: ErrorOptions) {
    super(message, options)
    this.reason = reason
  }
}

/** Uses the status alone, because an error page from a proxy has no error code. */
export function getStatusReason(status: number): FailureReason {
  return REASONS_BY_STATUS[status] ?? (status >= 500 ? "server" : "unexpected")
}

export function getFailureReason(error: unknown): FailureReason {
  return error instanceof RequestError ? error.reason : "unexpected"
}

export function getFailureMessageKey(error: unknown): `online.errors.${FailureReason}` {
  return `online.errors.${getFailureReason(error)}`
}

/** Returns whether the same request can succeed later. */
export function isRetryable(error: unknown): boolean {
  return !PERMANENT_REASONS.includes(getFailureReason(error))
}
