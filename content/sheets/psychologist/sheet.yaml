type: scheme
themeId: health
needIds: [talk-to-psychologist]
organiser: Assurance maladie
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://monsoutienpsy.ameli.fr/recherche-psychologue
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F34917
  date: 2026-07-03
