/** Joins the parts of a subtitle, leaving out the absent ones. */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
