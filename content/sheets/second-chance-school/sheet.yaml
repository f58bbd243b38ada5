type: scheme
themeId: training
needIds: [learn-a-trade]
organiser: Réseau E2C
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://reseau-e2c.fr/cartographie-des-e2c
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2039
  date: 2026-06-12
