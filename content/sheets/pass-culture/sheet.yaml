type: scheme
themeId: culture
needIds: [enjoy-culture]
organiser: pass Culture
scope: national
ageBrackets: [under18, 18to25]
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://pass.culture.fr/
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F34959
  date: 2025-12-18
