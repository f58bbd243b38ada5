/** Limits that both the app and the server enforce. Lengths count UTF-16 code units. */
export const LIMITS = {
  // A full batch of ids of this length fits in the 8 kB request line that proxies accept by default.
  idLength: 75,
  sheetBatchSize: 100,
  titleLength: 500,
  summaryLength: 5_000,
  bodyLength: 50_000,
  minQueryLength: 2,
  maxQueryLength: 100,
  defaultPageSize: 20,
  maxPageSize: 100,
  handoutSize: 10,
  eventBatchSize: 50,
} as const;
