type: scheme
themeId: housing
needIds: [pay-rent]
organiser: Département
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://lannuaire.service-public.gouv.fr/navigation/cg
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1334
  date: 2025-12-12
