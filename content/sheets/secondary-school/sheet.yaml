type: procedure
themeId: family
needIds: [enrol-child]
organiser: CASNAV
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://lannuaire.service-public.gouv.fr/navigation/inspection_academique
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F21304
  date: 2026-08-05
