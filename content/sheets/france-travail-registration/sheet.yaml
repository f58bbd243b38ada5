type: procedure
themeId: work
needIds: [look-for-job]
organiser: France Travail
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  phone: '3949'
  website: https://candidat.francetravail.fr/inscription-en-ligne/
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1636
  date: 2025-10-10
