type: procedure
themeId: health
needIds: [get-emergency-help]
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  phone: '112'
  hours: 24 h sur 24, 7 jours sur 7
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F33954
  date: 2024-11-15
