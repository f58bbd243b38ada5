import { buildBundle, buildSheet, buildTranslation } from '../../fixtures/builders';
import { createTestServer, type TestServer } from '../../support/server';
import { createWorkspace } from './workspace';

const TIGRINYA_TITLE = 'ናይ ሓገዝ ቤት ጽሕፈት';
const VILLAGE_CODE = '23168'; // Sardent, Creuse
const template = buildSheet({
  id: 'desk',
  status: 'draft',
  translations: { fr: buildTranslation(), ti: buildTranslation({ title: TIGRINYA_TITLE }) },
});

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer(buildBundle({ sheets: [template] }));
});
afterAll(() => server.close());

test('someone in a Creuse village finds the nearest desk in Tigrinya, with its distance', async () => {
  const { runCommand, writeFile } = createWorkspace(server);
  const places = `id,name,inseeCode,lat,lng
1,Guichet d’Aubusson,23008,45.956,2.168
2,Guichet de Guéret,23096,46.17,1.856
3,Guichet de Limoges,87085,45.83,1.26
`;
  runCommand('centres', writeFile('centres.csv', `insee,lat,lng\n${VILLAGE_CODE},46.05,1.856\n`));
  runCommand('places', writeFile('places.csv', places), '--like', 'desk');

  const response = await server.app.inject(
    `/sheets?needId=find-class&city=${VILLAGE_CODE}&lang=ti`,
  );

  expect(response.json().items).toMatchObject([
    { organiser: 'Guichet de Guéret', title: TIGRINYA_TITLE, distanceKm: 13 },
    { organiser: 'Guichet d’Aubusson', title: TIGRINYA_TITLE, distanceKm: 26 },
  ]);
});
