type: scheme
themeId: culture
needIds: [use-library]
scope: national
ageBrackets: []
frenchLevels: []
status: draft
updatedAt: 2027-01-08
source:
  name: Ministère de la Culture
  date: 2024-08-01
