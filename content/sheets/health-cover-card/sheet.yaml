type: procedure
themeId: health
needIds: [get-health-cover]
organiser: CPAM
scope: national
ageBrackets: []
frenchLevels: []
status: published
updatedAt: 2027-01-08
contact:
  phone: '3646'
  website: https://www.ameli.fr/assure/remboursements/etre-bien-rembourse/carte-vitale
source:
  name: Service-Public.gouv.fr (DILA)
  url: https://www.service-public.gouv.fr/particuliers/vosdroits/F265
  date: 2025-11-18
