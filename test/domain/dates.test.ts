import { formatDate, parseTimestamp } from '../../domain/dates';

describe('parseTimestamp', () => {
  it('reads a date as midnight UTC', () => {
    expect(parseTimestamp('2025-03-06')).toBe(Date.UTC(2025, 2, 6));
  });

  it('reads a date-time without an offset as UTC', () => {
    expect(parseTimestamp('2025-03-06T10:30')).toBe(Date.UTC(2025, 2, 6, 10, 30));
  });

  it('applies an offset', () => {
    expect(parseTimestamp('2025-03-06T10:30:00+01:00')).toBe(Date.UTC(2025, 2, 6, 9, 30));
  });
});

describe('formatDate', () => {
  it('writes the day, the month and the Gregorian year', () => {
    expect(formatDate('2025-03-06')).toBe('06/03/2025');
  });

  it('keeps the day that the editor wrote, whatever the offset', () => {
    expect(formatDate('2025-03-06T00:30:00+01:00')).toBe('06/03/2025');
  });
});
