type: scheme
themeId: work
needIds: [look-for-job]
scope: national
ageBrackets: []
frenchLevels: []
status: draft
updatedAt: 2027-01-08
source:
  name: data·inclusion, Service-Public.gouv.fr (DILA)
  date: 2026-08-17
