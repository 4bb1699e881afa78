const REMOTE_ID_PATTERN = /^r[1-9]\d{0,14}$/

export function formatRemoteId(lyricId: number): string {
  return `r${lyricId}`
}

export function parseRemoteId(remoteId: string): number | undefined {
  return REMOTE_ID_PATTERN.test(remoteId) ? Number(remoteId.slice(1)) : undefined
}
