type: procedure
themeId: papers
needIds: [declare-income]
organiser: Service des impôts
scope: national
ageBrackets: [18to25, over25]
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  phone: "0809 401 401"
  hours: Du lundi au vendredi de 8h30 à 19h, hors jours fériés
  website: https://www.impots.gouv.fr/portail/contacts
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F369
  date: 2026-06-05
