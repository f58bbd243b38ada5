export const BYTES_PER_MEGABYTE = 1_000_000;

/** The largest inputs that the command reads. */
export const INPUT_LIMITS = {
  // JSON.parse needs the bundle as one string, and V8 caps a string at 512 MiB.
  bundleMegabytes: 500,
  tableMegabytes: 100,
  textMegabytes: 2,
  tableRows: 100_000,
} as const;
