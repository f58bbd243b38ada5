type: procedure
themeId: french
needIds: [prove-french-level]
organiser: Préfecture
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://www.france-education-international.fr/test/tcf-irn?langue=fr
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F34501
  date: 2026-02-10
