/** Formats an ISO 8601 timestamp in the local time zone, as in "Jan 9, 2027, 5:58 PM". */
export function formatDateTime(timestamp: string, locale: string): string {
  return new Date(timestamp).toLocaleString(locale, {
    year: "numeric",
    month: "short",
    day: "numeric",
    hour: "numeric",
    minute: "2-digit",
  })
}
