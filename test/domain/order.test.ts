import { getSheetDistanceKm, sortSheets } from '../../domain/order';
import { buildSheet } from '../fixtures/builders';

const ORIGIN = { lat: 45, lng: 5 };

function sortIds(overrides, origin) {
  return sortSheets(overrides.map(buildSheet), origin).map(sheet => sheet.id);
}

describe('sortSheets', () => {
  it('puts city before department before national, whatever the distance', () => {
    const sheets = [
      { id: 'national', scope: 'national', ...ORIGIN },
      { id: 'department', scope: 'department', lat: 45.1, lng: 5 },
      { id: 'city', scope: 'city', lat: 46, lng: 5 },
    ];
    expect(sortIds(sheets, ORIGIN)).toEqual(['city', 'department', 'national']);
  });

  it('puts the nearest first, even when both round to the same kilometre', () => {
    const sheets = [
      { id: 'far', lat: 45.002, lng: 5 },
      { id: 'near', lat: 45.001, lng: 5 },
    ];
    expect(sortIds(sheets, ORIGIN)).toEqual(['near', 'far']);
  });

  it('puts a sheet with a distance before a newer one without', () => {
    const sheets = [
      { id: 'a', updatedAt: '2026-06-01' },
      { id: 'b', lat: 50, lng: 5 },
    ];
    expect(sortIds(sheets, ORIGIN)).toEqual(['b', 'a']);
  });

  it('puts the newest first when there is no origin', () => {
    const sheets = [
      { id: 'a', ...ORIGIN },
      { id: 'b', updatedAt: '2026-06-01' },
    ];
    expect(sortIds(sheets, undefined)).toEqual(['b', 'a']);
  });

  it('compares date-times across offsets', () => {
    const sheets = [
      { id: 'a', updatedAt: '2026-06-01T10:00:00+02:00' },
      { id: 'b', updatedAt: '2026-06-01T09:00:00Z' },
    ];
    expect(sortIds(sheets, undefined)).toEqual(['b', 'a']);
  });

  it('breaks a tie by id', () => {
    expect(sortIds([{ id: 'b' }, { id: 'a' }], ORIGIN)).toEqual(['a', 'b']);
  });

  it('does not reorder its input', () => {
    const sheets = [buildSheet({ id: 'b' }), buildSheet({ id: 'a' })];
    sortSheets(sheets, ORIGIN);
    expect(sheets[0].id).toBe('b');
  });
});

describe('getSheetDistanceKm', () => {
  it('is not rounded', () => {
    expect(getSheetDistanceKm({ lat: 46, lng: 5 }, ORIGIN)).toBeCloseTo(111.2, 1);
  });

  it.each([
    [{}, ORIGIN],
    [ORIGIN, undefined],
    [ORIGIN, { lat: null, lng: null }],
  ])('is null between %j and %j', (sheet, origin) => {
    expect(getSheetDistanceKm(sheet, origin)).toBeNull();
  });
});
