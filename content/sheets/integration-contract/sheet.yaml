type: procedure
themeId: french
needIds: [sign-integration-contract]
organiser: OFII
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://www.ofii.fr/ofii-en-france
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F17048
  date: 2026-06-26
