type: procedure
themeId: work
needIds: [top-up-wage]
organiser: CAF
scope: national
ageBrackets: [18to25, over25]
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://wwwd.caf.fr/wps/portal/caffr/simulateurpa/
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2882
  date: 2026-06-01
