import { format } from 'node:util';

// The whole app runs on real timers and responses, so React also updates it between `act` scopes.
const ACT_WARNING = 'inside a test was not wrapped in act';

/** Fails each test that logs a warning or an error. A test that expects one mocks that call. */
export function failOnConsoleOutput() {
  const messages: string[] = [];

  function recordMessage(...values: unknown[]) {
    const message = format(...values);
    if (!message.includes(ACT_WARNING)) messages.push(message);
  }

  console.warn = recordMessage;
  console.error = recordMessage;
  afterEach(() => expect(messages.splice(0)).toEqual([]));
}
