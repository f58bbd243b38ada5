/** Milliseconds since the epoch. A date-time with no offset is read as UTC on every device. */
export function parseTimestamp(isoDate: string): number {
  const lacksOffset = /T[\d:.]+$/.test(isoDate);
  return Date.parse(lacksOffset ? `${isoDate}Z` : isoDate);
}

/**
 * Formats as DD/MM/YYYY in every language, to match French papers. `Intl` is avoided because it
 * defaults to the Solar Hijri calendar and to non-Latin digits for fa and ps.
 */
export function formatDate(isoDate: string): string {
  const [year, month, day] = isoDate.slice(0, 10).split('-');
  return `${day}/${month}/${year}`;
}
