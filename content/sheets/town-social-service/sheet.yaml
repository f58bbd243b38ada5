type: scheme
themeId: papers
needIds: [get-address, get-paperwork-help]
scope: national
ageBrackets: []
frenchLevels: []
status: draft
updatedAt: 2027-01-08
source:
  name: data·inclusion, Service-Public.gouv.fr (DILA)
  date: 2026-04-01
