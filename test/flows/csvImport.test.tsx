import { screen } from '@testing-library/react-native';
import { formatCalendarCsv } from '../../src/domain/csv/formatCalendarCsv';
import { openWorkspace, readStoredDrafts, renderApp, seedDraft, seedStorage } from '../support/app';
import { buildEvent, buildEvents } from '../support/builders';
import { createEnvironment, fillStorage } from '../support/environment';
import {
  chooseMenuAction,
  chooseOption,
  enterText,
  pressButton,
  pressControl,
} from '../support/interactions';

const PERIODS_CSV = 'Period,Start,End\nPeriod 1,8:00 AM,8:41 AM';
const INVALID_ROW_CSV = 'name,start\nFirst,8:00\nSecond,8:75';

function pickFile({ services }, content, buttonName = 'Choose file') {
  services.fileService.fileToPick = {
    fileName: 'Timetable.csv',
    bytes: Uint8Array.from(Buffer.from(content)),
  };
  return pressButton(buttonName);
}

async function openImport(content, prepareData) {
  const environment = await createEnvironment([]);
  await prepareData?.(environment);
  await renderApp(environment);
  await pressButton('Calendar drafts');
  await chooseMenuAction('New draft', 'Import CSV');
  await pickFile(environment, content);
  return environment;
}

async function createDraft(environment) {
  await pressButton('Create draft');
  await screen.findByRole('button', { name: 'Export CSV' });
  return (await readStoredDrafts(environment))[0];
}

it('imports an export as a new draft and keeps the draft of the same title', async () => {
  const events = buildEvents(3);
  const environment = await openImport(formatCalendarCsv(events), seedDraft);

  await createDraft(environment);

  const drafts = await readStoredDrafts(environment);
  expect(Object.fromEntries(drafts.map((draft) => [draft.title, draft.events]))).toMatchObject({
    Timetable: [],
    'Timetable (2)': events,
  });
});

it('goes back from the new draft to the draft list', async () => {
  await createDraft(await openImport(PERIODS_CSV));

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Edit: Timetable' })).toBeOnTheScreen();
});

it('resolves the output labels of the open device', async () => {
  const environment = await openWorkspace('Calendar', {
    prepareData: (seededEnvironment, { id }) =>
      seedStorage(seededEnvironment, ({ stores }) =>
        stores.devices
          .getState()
          .updateDevice(id, { outputLabels: [{ output: 'OUT2', label: 'Yard' }] }),
      ),
  });
  await chooseMenuAction('New draft', 'Import CSV');
  await pickFile(environment, 'start,output\n8:00,yard');

  expect(await createDraft(environment)).toMatchObject({
    deviceId: environment.device.id,
    events: [{ output: 'OUT2' }],
  });
});

it('removes the second ring when the end time has no column', async () => {
  const environment = await openImport(PERIODS_CSV);
  await screen.findByText('Period 1 end');

  await pressControl('radio', 'Columns');
  await chooseOption('End time column', 'None');

  expect((await createDraft(environment)).events).toMatchObject([{ startTime: '08:00:00' }]);
});

it('applies edited defaults', async () => {
  const environment = await openImport('time\n7:45');

  await pressControl('radio', 'Columns');
  await enterText('Name', 'Shift');
  await pressControl('checkbox', 'Friday');
  await chooseOption('Output', 'OUT3');

  expect((await createDraft(environment)).events).toMatchObject([
    buildEvent({ name: 'Shift', weekdays: [1, 2, 3, 4], output: 'OUT3' }),
  ]);
});

describe('ambiguous values', () => {
  const text = 'date,start,duration\n03/04/2027,8:00,1:30';

  it('block the import until each is answered', async () => {
    await openImport(text);

    await pressControl('radio', '3 April 2027');

    expect(screen.getByText('How long is “1:30”?')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create draft' })).toBeDisabled();
  });

  it('take the chosen meanings', async () => {
    const environment = await openImport(text);

    await pressControl('radio', '4 March 2027');
    await pressControl('radio', '1 min 30 s');

    expect((await createDraft(environment)).events).toMatchObject([
      { date: '2027-03-04', durationSec: 90 },
    ]);
  });
});

describe('a row with an error', () => {
  it('is listed with its column and value', async () => {
    await openImport(INVALID_ROW_CSV);

    expect(await screen.findByText('Row 3, column “start”')).toBeOnTheScreen();
    expect(screen.getByText(/“8:75” isn't a time/)).toBeOnTheScreen();
  });

  it('is left out after a confirmation', async () => {
    const environment = await openImport(INVALID_ROW_CSV);

    await pressButton('Create draft');
    await pressButton('Import the rest');

    await screen.findByText('1 event imported');
    expect(await readStoredDrafts(environment)).toMatchObject([{ events: [{ name: 'First' }] }]);
  });

  it('stops the import if the confirmation is cancelled', async () => {
    const environment = await openImport(INVALID_ROW_CSV);

    await pressButton('Create draft');
    await pressButton('Cancel');

    expect(await readStoredDrafts(environment)).toEqual([]);
  });
});

it('imports a non-conforming name and flags it', async () => {
  const environment = await openImport('name,start\nDzwonek ż,8:00');

  expect(await screen.findByText('Fix name')).toBeOnTheScreen();
  expect((await createDraft(environment)).events).toMatchObject([{ name: 'Dzwonek ż' }]);
});

it('fixes all names in the preview', async () => {
  const environment = await openImport('name,start\nDzwonek ż,8:00');

  await pressButton('Fix all names');

  expect((await createDraft(environment)).events).toMatchObject([{ name: 'Dzwonek z' }]);
});

it('lists the rows and columns that it leaves out', async () => {
  await openImport('Autumn term\nname,start,room\nArt,8:00,12');

  expect(await screen.findByText('Autumn term')).toBeOnTheScreen();
  expect(screen.getByText('Columns not used: room')).toBeOnTheScreen();
});

it.each([
  [/The limit is 1 MB/, 'x'.repeat(1024 * 1024 + 1)],
  [/This is a workbook/, [0x50, 0x4b, 0x03, 0x04]],
  [/Save it as “CSV UTF-8”/, [0x8c, 0x72]],
  [/up to 1000 events, and the file has 1001/, formatCalendarCsv(buildEvents(1001))],
])('refuses a file with the reason %s', async (reason, content) => {
  await openImport(content);

  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Create draft' })).toBeNull();
});

it('blocks an import whose second rings exceed the draft limit', async () => {
  await openImport(`Start,End\n${'8:00,8:45\n'.repeat(501)}`);

  expect(await screen.findByText(/Leave out the end time/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create draft' })).toBeDisabled();
});

it('renders only the first rows of 1,000 events', async () => {
  await openImport(formatCalendarCsv(buildEvents(1000)));

  await screen.findByText('1000 events');
  expect(screen.getAllByText(/^Bell \d+$/).length).toBeLessThan(50);
});

it('resets the columns for another file', async () => {
  const environment = await openImport(PERIODS_CSV);
  await pressControl('radio', 'Columns');
  await chooseOption('End time column', 'None');

  await pickFile(environment, PERIODS_CSV, 'Choose another file');

  expect(await screen.findByText('Period 1 end')).toBeOnTheScreen();
});

it('keeps the preview when the picker is cancelled', async () => {
  const { services } = await openImport(PERIODS_CSV);
  services.fileService.fileToPick = null;

  await pressButton('Choose another file');

  expect(screen.getByText('Period 1')).toBeOnTheScreen();
});

it('keeps the preview when the draft cannot be saved', async () => {
  const { services } = await openImport(PERIODS_CSV);
  fillStorage(services);

  await pressButton('Create draft');

  expect(await screen.findByText(/couldn't (be )?save/i)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create draft' })).toBeEnabled();
});

it('asks before discarding edited columns', async () => {
  await openImport(PERIODS_CSV);
  await pressControl('radio', 'Columns');
  await chooseOption('End time column', 'None');

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
