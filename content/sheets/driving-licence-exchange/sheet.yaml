type: procedure
themeId: transport
needIds: [use-foreign-licence]
organiser: France Titres (ANTS)
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  phone: '3400'
  website: https://permisdeconduire.ants.gouv.fr/
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1460
  date: 2026-06-01
