type: procedure
themeId: papers
needIds: [understand-protection]
organiser: OFPRA
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  phone: "01 58 68 10 10"
  website: https://www.ofpra.gouv.fr/dossier/informations-utiles/contacter-lofpra
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F2689
  date: 2026-07-01
