type: procedure
themeId: papers
needIds: [open-bank-account]
organiser: Banque de France
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  website: https://accueil.banque-france.fr/uti/#/accueil
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2417
  date: 2025-10-28
