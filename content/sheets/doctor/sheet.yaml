type: procedure
themeId: health
needIds: [see-doctor]
organiser: Assurance maladie
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://annuairesante.ameli.fr/
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F163
  date: 2025-05-15
