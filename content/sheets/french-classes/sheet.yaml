type: scheme
themeId: french
needIds: [find-french-class]
organiser: OFII
scope: national
ageBrackets: []
frenchLevels: [none, beginner]
status: published
updatedAt: 2027-01-08
contact:
  website: https://www.ofii.fr/ofii-en-france
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F17048
  date: 2026-06-26
