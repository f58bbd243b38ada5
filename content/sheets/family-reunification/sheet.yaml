type: procedure
themeId: family
needIds: [bring-family]
organiser: Consulat de France
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://france-visas.gouv.fr/web/france-visas/lieu-de-depot
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F35158
  date: 2026-04-22
