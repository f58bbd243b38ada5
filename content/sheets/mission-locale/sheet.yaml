type: scheme
themeId: work
needIds: [get-job-support]
scope: national
ageBrackets: [under18, 18to25]
frenchLevels: []
status: draft
updatedAt: 2027-01-08
source:
  name: data·inclusion, Service-Public.gouv.fr (DILA)
  date: 2026-08-17
