export type Detail = string | false | null | undefined;

/** The details that exist, between middle dots. */
export function joinDetails(...details: Detail[]): string {
  return details.filter(Boolean).join(' · ');
}
