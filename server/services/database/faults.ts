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

/** No room on a disk, in a quota or under a file size limit, which SQLite reports as a failed write. */
export function isStorageFull(error: unknown): boolean {
  return hasCode(error, [
    '53100',
    'SQLITE_FULL',
    'SQLITE_IOERR_WRITE',
    'ENOSPC',
    'EDQUOT',
    'EFBIG',
  ]);
}

export function isDeadlock(error: unknown): boolean {
  return hasCode(error, ['40P01']);
}
