type: procedure
themeId: studies
needIds: [start-studies]
organiser: Université
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://www.campusfrance.org/fr/poursuivre-reprendre-etudes-exil-france-refugies-migrants
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2863
  date: 2025-12-05
