type: procedure
themeId: studies
needIds: [fund-studies]
organiser: CROUS
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://www.lescrous.fr/
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F12214
  date: 2026-04-10
