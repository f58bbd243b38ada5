type: scheme
themeId: culture
needIds: [volunteer]
organiser: Agence du service civique
scope: national
ageBrackets: [18to25, over25]
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://www.service-civique.gouv.fr/comprendre-le-service-civique/referents
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F13273
  date: 2025-06-13
