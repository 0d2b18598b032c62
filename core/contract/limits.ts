export const limits = {
  jsonBytes: 256 * 1024,
  photoBytes: 15 * 1024 * 1024,
  photoPixels: 64_000_000,
  nameLength: 200,
  noteLength: 4_000,
  sopLength: 50_000,
  listItems: 500,
  rangeDays: 366,
  requestsPerMinute: 6_000,
  pageSize: 50,
  largestPage: 200,
} as const;
