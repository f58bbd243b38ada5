type: procedure
themeId: transport
needIds: [pay-less-for-transport]
organiser: France Travail
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://www.francetravail.fr/candidat/votre-espace-personnel.html
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1011
  date: 2024-07-01
