type: procedure
themeId: papers
needIds: [get-residence-card]
organiser: Préfecture
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://administration-etrangers-en-france.interieur.gouv.fr/particuliers/#/
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F36206
  date: 2023-12-15
