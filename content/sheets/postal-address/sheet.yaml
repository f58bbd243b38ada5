type: procedure
themeId: papers
needIds: [get-address]
organiser: CCAS ou mairie
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://lannuaire.service-public.gouv.fr/navigation/mairie
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F17317
  date: 2024-10-10
