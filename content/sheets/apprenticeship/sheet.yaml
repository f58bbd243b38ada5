type: scheme
themeId: training
needIds: [learn-a-trade]
organiser: CFA
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://labonnealternance.apprentissage.beta.gouv.fr/
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2918
  date: 2026-06-01
