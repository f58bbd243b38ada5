type: procedure
themeId: transport
needIds: [use-foreign-licence]
organiser: Sécurité routière
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://www.securite-routiere.gouv.fr
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F36341
  date: 2025-05-28
