type: scheme
themeId: papers
needIds: [get-paperwork-help]
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://lannuaire.service-public.gouv.fr/navigation/france_services
source:
  name: Service-Public.gouv.fr (DILA)
  date: 2026-08-07
