const ARRONDISSEMENT_PREFIXES = [
  { prefix: '751', communeCode: '75056' }, // Paris
  { prefix: '6938', communeCode: '69123' }, // Lyon
  { prefix: '132', communeCode: '13055' }, // Marseille
];

/** Maps an arrondissement's INSEE code to its commune's; returns any other code unchanged. */
export function getCommuneCode(cityCode: string): string {
  const match = ARRONDISSEMENT_PREFIXES.find(({ prefix }) => cityCode.startsWith(prefix));
  return match?.communeCode ?? cityCode;
}

export function getDepartmentCode(cityCode: string): string {
  const isOverseas = cityCode.startsWith('97') || cityCode.startsWith('98');
  return cityCode.slice(0, isOverseas ? 3 : 2);
}
