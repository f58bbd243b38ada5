type: procedure
themeId: training
needIds: [pay-for-training]
organiser: Mon compte formation
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://www.moncompteformation.gouv.fr/espace-prive/html/#/
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F12382
  date: 2026-06-27
