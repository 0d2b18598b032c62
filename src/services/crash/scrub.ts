const HIDDEN = '[hidden]';
const SECRET_KEY = /token|^code$|authorization|cookie|^email$/i;
const SECRET_IN_TEXT =
  /((?:token|code)(?:=|%3D|"\s*:\s*")|Bearer\s+)[^\s&#"']+/gi;

/** A copy of a crash report without tokens or sign-in codes, wherever they sit. */
export function scrub<Report>(report: Report): Report {
  return JSON.parse(
    JSON.stringify(report, (key, value: unknown) => {
      if (SECRET_KEY.test(key)) {
        return HIDDEN;
      }
      // The library's own bookkeeping, which holds cycles and is never sent.
      if (key === 'sdkProcessingMetadata') {
        return undefined;
      }
      return typeof value === 'string'
        ? value.replace(SECRET_IN_TEXT, `$1${HIDDEN}`)
        : value;
    }),
  );
}
