type: procedure
themeId: training
needIds: [recognise-skills]
organiser: ENIC-NARIC
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://www.france-education-international.fr/expertises/enic-naric
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F463
  date: 2025-04-17
