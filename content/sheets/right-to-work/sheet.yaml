type: procedure
themeId: work
needIds: [know-right-to-work]
organiser: Préfecture
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2728
  date: 2026-06-18
