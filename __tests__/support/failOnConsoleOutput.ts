import { format } from 'node:util';

/** Fails each test that logs a warning or an error. A test that expects one mocks that call. */
export function failOnConsoleOutput() {
  const messages: string[] = [];

  function recordMessage(...values: unknown[]) {
    messages.push(format(...values));
  }

  console.warn = recordMessage;
  console.error = recordMessage;
  afterEach(() => expect(messages.splice(0)).toEqual([]));
}
