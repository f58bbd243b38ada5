import { listFailedFilters, matchesFilters } from '../../domain/filter';
import { buildSheet } from '../fixtures/builders';

const LYON = '69123';
const VILLEURBANNE = '69266';
const LILLE = '59350';
const RHONE_SHEET = buildSheet({ scope: 'department', departments: ['69'] });
const RESTRICTED_SHEET = buildSheet({
  scope: 'city',
  cityCodes: [LYON],
  ageBrackets: ['18to25'],
  frenchLevels: ['none', 'beginner'],
});

describe('matchesFilters', () => {
  it('shows an unrestricted national sheet to everyone', () => {
    expect(matchesFilters(buildSheet(), { city: LILLE, age: 'over25', level: 'none' })).toBe(true);
  });

  it('ignores filters that are not set', () => {
    expect(matchesFilters(RESTRICTED_SHEET, {})).toBe(true);
  });

  it.each([
    [{ city: VILLEURBANNE }, true],
    [{ dept: '69' }, true],
    [{ city: LILLE }, false],
    [{ dept: '59' }, false],
  ])('for a department sheet and %j, returns %s', (filters, expected) => {
    expect(matchesFilters(RHONE_SHEET, filters)).toBe(expected);
  });

  it('gives city precedence over dept', () => {
    expect(matchesFilters(RHONE_SHEET, { city: LILLE, dept: '69' })).toBe(false);
  });

  it.each([
    ['75056', '75118'],
    ['75118', '75056'],
    ['75101', '75118'],
  ])('shows a sheet for %s to a profile in %s', (sheetCity, city) => {
    const sheet = buildSheet({ scope: 'city', cityCodes: [sheetCity] });
    expect(matchesFilters(sheet, { city })).toBe(true);
  });
});

describe('listFailedFilters', () => {
  it.each([
    [{ city: LYON, age: '18to25', level: 'beginner' }, []],
    [{ city: VILLEURBANNE }, ['area']],
    [{ age: 'over25' }, ['age']],
    [{ level: 'advanced' }, ['level']],
    [{ city: LILLE, age: 'under18', level: 'advanced' }, ['area', 'age', 'level']],
  ])('for %j, returns %j', (filters, expectedNames) => {
    expect(listFailedFilters(RESTRICTED_SHEET, filters)).toEqual(expectedNames);
  });
});
