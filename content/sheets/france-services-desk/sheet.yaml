type: scheme
themeId: papers
needIds: [get-paperwork-help]
scope: national
ageBrackets: []
frenchLevels: []
status: draft
updatedAt: 2027-01-08
source:
  name: ANCT, Service-Public.gouv.fr (DILA)
  date: 2024-08-01
