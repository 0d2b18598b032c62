const OUT_OF_VIEW_MS = 2_000;

/** Takes the codes in one frame, and returns the one to report, if any. */
export type CodeFilter = (
  texts: string[],
  now: number,
  paused?: boolean,
) => string | undefined;

/**
 * A camera reports a label on every frame. The filter passes each code once,
 * and again only after it has been out of view. One first seen during a pause
 * is passed when the pause ends.
 */
export function createCodeFilter(): CodeFilter {
  const lastSeen = new Map<string, number>();
  return (texts, now, paused = false) => {
    const isKnown = (text: string): boolean =>
      now - (lastSeen.get(text) ?? -Infinity) < OUT_OF_VIEW_MS;
    const found = paused ? undefined : texts.find(text => !isKnown(text));
    texts
      .filter(text => text === found || isKnown(text))
      .forEach(text => lastSeen.set(text, now));
    return found;
  };
}
