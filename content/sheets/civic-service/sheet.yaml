type: scheme
themeId: culture
needIds: [volunteer]
organiser: Agence du service civique
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://www.service-civique.gouv.fr/
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F13278
  date: 2026-07-17
