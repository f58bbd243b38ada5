import { createHttpMonitoring } from '../../src/services/httpMonitoring';
import { createTestServer } from '../support/server';

const INSTALL_ID = '0123456789abcdef0123456789abcdef';

let server;
let monitoring;

beforeAll(async () => {
  server = await createTestServer();
  monitoring = createHttpMonitoring(await server.app.listen({ host: '127.0.0.1', port: 0 }));
});
afterAll(() => server.close());

test('resolves when the server accepts a batch', async () => {
  const events = [{ name: 'app_opened', language: 'ar' }];

  await expect(monitoring.sendEvents({ installId: INSTALL_ID, events })).resolves.toBeUndefined();
});

test('rejects when the server refuses a batch', async () => {
  const events = [{ name: 'search_completed', hasResults: true, q: 'asile' }];

  await expect(monitoring.sendEvents({ installId: INSTALL_ID, events })).rejects.toThrow('400');
});
