interface ParentCommune {
  arrondissementPrefix: string;
  code: string;
  name: string;
}

const PARENT_COMMUNES: ParentCommune[] = [
  { arrondissementPrefix: '751', code: '75056', name: 'Paris' },
  { arrondissementPrefix: '6938', code: '69123', name: 'Lyon' },
  { arrondissementPrefix: '132', code: '13055', name: 'Marseille' },
];

function findParentCommune(cityCode: string): ParentCommune | undefined {
  return PARENT_COMMUNES.find(commune => cityCode.startsWith(commune.arrondissementPrefix));
}

/** Maps an arrondissement's INSEE code to its commune's; returns any other code unchanged. */
export function getCommuneCode(cityCode: string): string {
  return findParentCommune(cityCode)?.code ?? cityCode;
}

/** Undefined unless `cityCode` is an arrondissement's. */
export function getParentCommuneName(cityCode: string): string | undefined {
  return findParentCommune(cityCode)?.name;
}

export function getDepartmentCode(cityCode: string): string {
  const isOverseas = cityCode.startsWith('97') || cityCode.startsWith('98');
  return cityCode.slice(0, isOverseas ? 3 : 2);
}
