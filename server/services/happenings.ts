import type { CompanyScope } from './work';

/**
 * What one feature tells the others inside a transaction, without importing
 * them. Each feature adds the names that it announces.
 */
export interface Happenings {}

export interface Reaction {
  to: keyof Happenings;
  react(scope: CompanyScope, happening: never): Promise<void>;
}

export function when<Name extends keyof Happenings>(
  to: Name,
  react: (scope: CompanyScope, happening: Happenings[Name]) => Promise<void>,
): Reaction {
  return { to, react };
}

export async function announce<Name extends keyof Happenings>(
  scope: CompanyScope,
  name: Name,
  happening: Happenings[Name],
): Promise<void> {
  for (const { reactions = [] } of scope.platform.features) {
    for (const { to, react } of reactions) {
      if (to === name) {
        await react(scope, happening as never);
      }
    }
  }
}
