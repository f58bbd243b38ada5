type: procedure
themeId: papers
needIds: [ask-for-asylum]
organiser: SPADA, préfecture et OFPRA
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://www.immigration.interieur.gouv.fr/Asile/Guide-du-demandeur-d-asile-en-France
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2232
  date: 2025-05-07
