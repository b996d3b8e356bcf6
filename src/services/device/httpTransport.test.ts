import axios from 'axios';
import { sendAtRequest } from './httpTransport';

function sendWithAdapter(adapter, line = 'AT') {
  const request = {
    url: 'http://127.0.0.1/at',
    lines: [line],
    timeoutMs: 5000,
    signal: new AbortController().signal,
  };
  return sendAtRequest(axios.create({ adapter }), request);
}

it.each([
  ['HTTP 409', { status: 409 }, 'conflict'],
  ['HTTP 500', { status: 500 }, 'invalidResponse'],
  [
    'a redirect that the phone followed',
    { request: { responseURL: 'http://127.0.0.1/login' } },
    'invalidResponse',
  ],
  ['a body above 256 KiB', { data: `${'x'.repeat(256 * 1024)}\r\nOK\r\n` }, 'invalidResponse'],
])('classifies %s', async (_description, response, kind) => {
  const adapter = async (config) => ({ status: 200, data: 'OK\r\n', config, ...response });

  await expect(sendWithAdapter(adapter)).rejects.toMatchObject({ kind });
});
