import { getCommuneCode, getDepartmentCode } from '../../domain/cityCodes';

describe('getCommuneCode', () => {
  it.each([
    ['75101', '75056'],
    ['75120', '75056'],
    ['69381', '69123'],
    ['69389', '69123'],
    ['13201', '13055'],
    ['13216', '13055'],
  ])('maps the arrondissement %s to %s', (cityCode, expectedCode) => {
    expect(getCommuneCode(cityCode)).toBe(expectedCode);
  });

  it.each(['75056', '69266', '13001', '2A004'])('keeps the commune %s', cityCode => {
    expect(getCommuneCode(cityCode)).toBe(cityCode);
  });
});

describe('getDepartmentCode', () => {
  it.each([
    ['01053', '01'],
    ['75118', '75'],
    ['2A004', '2A'],
    ['2B033', '2B'],
    ['97411', '974'],
    ['98818', '988'],
  ])('maps %s to %s', (cityCode, expectedCode) => {
    expect(getDepartmentCode(cityCode)).toBe(expectedCode);
  });
});
