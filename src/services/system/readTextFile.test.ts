import { readTextFile } from './readTextFile';

const ONE_MEGABYTE = 1024 * 1024;

function buildFile(content) {
  const bytes = Uint8Array.from(Buffer.from(content));
  return { fileName: 'plan.csv', byteCount: bytes.length, readBytes: jest.fn(async () => bytes) };
}

it.each(['Środa', '\uFEFFŚroda'])('decodes %j without a byte order mark', async (content) => {
  expect(await readTextFile(buildFile(content))).toEqual({ kind: 'text', text: 'Środa' });
});

it('reads a file of exactly 1 MB', async () => {
  expect((await readTextFile(buildFile('x'.repeat(ONE_MEGABYTE)))).kind).toBe('text');
});

it('refuses a file over 1 MB without reading it', async () => {
  const file = { ...buildFile(''), byteCount: ONE_MEGABYTE + 1 };

  expect(await readTextFile(file)).toEqual({ kind: 'tooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

it.each([
  ['.xlsx', [0x50, 0x4b, 0x03, 0x04, 0x14], 'workbook'],
  ['.xls', [0xd0, 0xcf, 0x11, 0xe0, 0xa1], 'workbook'],
  ['Windows-1250', [0x8c, 0x72, 0x6f, 0x64, 0x61], 'notUtf8'],
  ['UTF-16', [0xff, 0xfe, 0x61, 0x00], 'notUtf8'],
])('refuses %s', async (_format, bytes, kind) => {
  expect(await readTextFile(buildFile(bytes))).toEqual({ kind });
});

it('reports a failed read', async () => {
  const file = buildFile('name');
  file.readBytes.mockRejectedValue(new Error('ENOENT'));

  expect(await readTextFile(file)).toEqual({ kind: 'unreadable' });
});
