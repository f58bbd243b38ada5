type: procedure
themeId: family
needIds: [get-family-benefits]
organiser: CAF
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://www.caf.fr/allocataires/ma-caf-recherche/
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2787
  date: 2025-09-17
