import { screen } from '@testing-library/react-native';
import { createGateController, createSchoolBells } from '../../dev/simulator/devices';
import { createPowerCutAtEvent } from '../../dev/simulator/faults';
import { openCalendarTab, readStoredDrafts, renderApp } from '../support/app';
import { buildEvents } from '../support/builders';
import { createEnvironment, listSentLines } from '../support/environment';
import { chooseMenuAction, enterText, pressButton } from '../support/interactions';

it('check 7: exports a draft of three events with no device in range', async () => {
  const environment = await createEnvironment([]);
  await renderApp(environment);
  await pressButton('Calendar drafts');
  await chooseMenuAction('New draft', 'Empty');
  for (const name of ['First', 'Second', 'Third']) {
    await pressButton('Add event');
    await enterText('Name', name);
    await pressButton('Save');
  }

  await pressButton('Export CSV');

  expect(environment.services.fileService.sharedFiles).toEqual([
    {
      fileName: 'New-calendar.csv',
      mimeType: 'text/csv',
      content:
        'name,date,weekdays,start,action,output,duration\r\n' +
        'First,,1;2;3;4;5,08:00:00,ring,OUT1,00:00:05\r\n' +
        'Second,,1;2;3;4;5,08:00:00,ring,OUT1,00:00:05\r\n' +
        'Third,,1;2;3;4;5,08:00:00,ring,OUT1,00:00:05\r\n',
    },
  ]);
});

it('check 8: blocks an upload of 101 events to a device that holds 100', async () => {
  const { simulator } = await openCalendarTab(buildEvents(101));

  await pressButton('Upload: Timetable');

  expect(await screen.findByText('101 of 100 allowed')).toBeOnTheScreen();
  expect(listSentLines(simulator, 'AT+CALBEGIN')).toEqual([]);
});

it.each([createSchoolBells(), createGateController()])(
  'check 9: reports a power cut during an upload to $name and keeps the draft',
  async (device) => {
    const environment = await openCalendarTab(buildEvents(60), [device]);
    const draftsBefore = await readStoredDrafts(environment);
    environment.simulator.setFault(createPowerCutAtEvent(40));

    await pressButton('Upload: Timetable');
    await pressButton('Upload 60 events');

    const title = await screen.findByText(/^Upload incomplete/);
    const [firstUnansweredEvent] = environment.simulator.requests.at(-1).lines[0].match(/\d+/);
    expect(title).toHaveTextContent(`Upload incomplete at event ${firstUnansweredEvent}`);
    expect(await readStoredDrafts(environment)).toEqual(draftsBefore);
  },
);
