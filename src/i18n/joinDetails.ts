/** Joins the parts that are present, as in `Ants · Inspection`. */
export function joinDetails(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
