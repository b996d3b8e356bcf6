import { format } from 'node:util';
import { runCleanups } from '../support/cleanup';

let consoleMessages = [];

beforeEach(() => {
  consoleMessages = [];
  const recordMessage = (...values) => consoleMessages.push(format(...values));
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
});

afterEach(async () => {
  jest.useRealTimers();
  await runCleanups();
  expect(consoleMessages).toEqual([]);
});
