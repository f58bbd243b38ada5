type: scheme
themeId: transport
needIds: [pay-less-for-transport]
organiser: SNCF et régions
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://www.sncf.com/fr
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F34964
  date: 2026-06-19
