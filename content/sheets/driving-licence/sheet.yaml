type: procedure
themeId: transport
needIds: [learn-to-drive]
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
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2828
  date: 2025-05-26
