type: procedure
themeId: papers
needIds: [understand-letter]
organiser: CAF
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://www.caf.fr/allocataires/ma-caf-recherche/
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F19778
  date: 2026-04-01
