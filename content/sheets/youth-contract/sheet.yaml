type: scheme
themeId: work
needIds: [get-job-support]
organiser: Mission locale, France Travail
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  phone: '3949'
  website: https://www.1jeune1solution.gouv.fr/contrat-engagement-jeune
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F32700
  date: 2026-04-01
