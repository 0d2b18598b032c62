export type Detail = string | false | null | undefined;

/** The details that exist, between middle dots. */
export function joinDetails(...details: Detail[]): string {
  return details.filter(Boolean).join(' · ');
}

/** A card's details then wrap at a dot, and never inside a time or a phone number. */
export function unbroken(detail: string): string {
  return detail.replace(/[–-]/g, '$&\u2060').replace(/ /g, '\u00a0');
}
