function hasCode(error: unknown, codes: string[]): boolean {
  return codes.includes((error as { code?: string } | null)?.code ?? '');
}

export function isDuplicateKey(error: unknown): boolean {
  return hasCode(error, [
    '23505',
    'SQLITE_CONSTRAINT_PRIMARYKEY',
    'SQLITE_CONSTRAINT_UNIQUE',
  ]);
}

export function isDeadlock(error: unknown): boolean {
  return hasCode(error, ['40P01']);
}
