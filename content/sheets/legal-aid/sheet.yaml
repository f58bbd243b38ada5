type: procedure
themeId: papers
needIds: [defend-rights]
organiser: Bureau d’aide juridictionnelle
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://www.aidejuridictionnelle.justice.fr/authentification
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F18074
  date: 2026-06-12
