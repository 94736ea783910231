/** `6:00 pm · 45 min`. Absent parts are left out. */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ')
}
