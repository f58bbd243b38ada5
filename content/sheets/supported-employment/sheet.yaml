type: scheme
themeId: work
needIds: [get-job-support]
organiser: Structures d’insertion (IAE)
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://emplois.inclusion.beta.gouv.fr/
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2284
  date: 2025-09-08
