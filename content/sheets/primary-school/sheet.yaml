type: procedure
themeId: family
needIds: [enrol-child]
organiser: Mairie
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://lannuaire.service-public.gouv.fr/navigation/mairie
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1866
  date: 2026-06-19
