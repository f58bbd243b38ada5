type: scheme
themeId: french
needIds: [find-french-class]
scope: national
ageBrackets: []
frenchLevels: []
status: draft
updatedAt: 2027-01-08
source:
  name: data·inclusion
  date: 2026-08-17
