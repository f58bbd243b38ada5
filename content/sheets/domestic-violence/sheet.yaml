type: procedure
themeId: family
needIds: [escape-violence]
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  phone: '3919'
  website: https://arretonslesviolences.gouv.fr/besoin-d-aide/violences-au-sein-du-couple
  hours: 24 h sur 24, 7 jours sur 7
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F12544
  date: 2026-04-01
