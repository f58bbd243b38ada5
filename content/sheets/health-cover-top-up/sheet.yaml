type: procedure
themeId: health
needIds: [get-health-cover]
organiser: CPAM
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://www.complementaire-sante-solidaire.gouv.fr/
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F10027
  date: 2026-07-01
