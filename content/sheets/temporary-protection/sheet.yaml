type: procedure
themeId: papers
needIds: [understand-protection]
organiser: Préfecture
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://www.interieur.gouv.fr/Le-ministere/Prefectures
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F299
  date: 2026-06-11
