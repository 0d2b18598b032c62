/** The demo sets `jsmProfile`, so that each tab of one browser is a device of its own. */
export function storageName(name: string): string {
  const { jsmProfile } = globalThis as { jsmProfile?: string };
  return jsmProfile ? `jsm-${jsmProfile}-${name}` : `jsm-${name}`;
}
