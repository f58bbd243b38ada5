type: procedure
themeId: housing
needIds: [find-social-housing]
organiser: Bailleurs sociaux
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  phone: '0 806 000 113'
  website: https://www.demande-logement-social.gouv.fr
  hours: Du lundi au vendredi, de 9 h à 19 h
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F10007
  date: 2026-03-06
