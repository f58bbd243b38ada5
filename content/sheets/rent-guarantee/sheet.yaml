type: scheme
themeId: housing
needIds: [rent-a-home]
organiser: Action Logement
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  phone: '0970 800 800'
  website: https://www.visale.fr/
  hours: Du lundi au vendredi, de 9 h à 18 h (heure de métropole)
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F33453
  date: 2026-01-23
