import { format } from 'node:util';

// A test that expects output replaces the method with `jest.spyOn(console, …)`.
const messages: string[] = [];

for (const method of ['debug', 'info', 'log', 'warn', 'error'] as const) {
  console[method] = (...values) => messages.push(`console.${method}: ${format(...values)}`);
}

function assertNoConsoleOutput() {
  if (messages.length > 0) throw new Error(`Unexpected ${messages.splice(0).join('\n')}`);
}

afterEach(assertNoConsoleOutput);
afterAll(assertNoConsoleOutput);
