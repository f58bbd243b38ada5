type: procedure
themeId: housing
needIds: [find-social-housing]
organiser: Commission de médiation
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://www.anil.org/lanil-et-les-adil/votre-adil/
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F18005
  date: 2026-07-08
