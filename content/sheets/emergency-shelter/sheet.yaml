type: procedure
themeId: housing
needIds: [find-shelter]
organiser: Samu social
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  phone: '115'
  hours: 24 h sur 24, 7 jours sur 7
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F20343
  date: 2025-11-07
