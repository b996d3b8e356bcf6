import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGateController, createSchoolBells } from '../../dev/simulator/devices';
import { getPlatformRole } from '../../src/components/common/platformRole';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/domain/remote/command';
import { openWorkspace, seedDevice, seedDraft } from '../support/app';
import { buildEvent } from '../support/builders';
import { fillStorage, listSentLines } from '../support/environment';
import {
  chooseOption,
  enterText,
  pressButton,
  pressControl,
  returnToForeground,
  setWheel,
} from '../support/interactions';

const BANNER_TEXT = 'OUT1 may still be on';

/** Opens the tab with a clock that moves only on `advanceClock`. */
async function openRemote(options) {
  const environment = await openWorkspace('Remote control', options);
  await screen.findByText('18/30');
  let nowMs = Date.now();
  environment.services.getCurrentTime = () => new Date(nowMs);
  return { ...environment, advanceClock: () => (nowMs += DOUBLE_TAP_INTERVAL_MS) };
}

async function openWithFailedOff(faultKind, options) {
  const environment = await openRemote(options);
  environment.simulator.setFault({ kind: faultKind, linePrefix: 'AT+OUTPUT', requestCount: 1 });
  await pressButton('Off: OUT1');
  await screen.findByText(BANNER_TEXT);
  environment.advanceClock();
  return environment;
}

async function openOffline() {
  const { simulator, services } = await openRemote();
  simulator.cutPower();
  await returnToForeground(services);
  await screen.findByText('Not connected');
}

async function saveLabel(name, label) {
  await pressButton(`Edit label: ${name}`);
  await enterText('Label', label);
  await pressButton('Save');
}

function getVolumeControl() {
  return screen.getByRole('adjustable', { name: 'Volume' });
}

function fireSliderEvent(eventName, value) {
  const [slider] = getVolumeControl().findAll(({ props }) => props.onSlidingComplete);
  return act(async () => fireEvent(slider, eventName, value));
}

describe('commands', () => {
  it.each([
    ['On: OUT2', 'AT+OUTPUT="OUT2",1', 'OUT2 turned on'],
    ['Off: OUT2', 'AT+OUTPUT="OUT2",0', 'OUT2 turned off'],
    ['Stop', 'AT+STOP', 'Playback stopped'],
  ])('gives one request, toast and haptic for a double tap on %s', async (name, line, toast) => {
    const { simulator, services } = await openRemote();
    await pressButton(name);
    await screen.findByText(toast);
    await pressButton(name);

    expect(screen.queryByLabelText('Sending')).toBeNull();
    expect(listSentLines(simulator, line)).toEqual([line]);
    expect(services.hapticsService.results).toEqual(['success']);
  });

  it('plays the chosen track once after several visits to the tab', async () => {
    const { simulator } = await openRemote();
    await chooseOption('Track', '3');
    for (const tab of ['Wi-Fi setup', 'Remote control', 'Wi-Fi setup', 'Remote control']) {
      await pressControl('tab', tab);
    }
    await pressButton('Play');

    await screen.findByText('Playing track 3');
    expect(listSentLines(simulator, 'AT+PLAY')).toEqual(['AT+PLAY=3']);
  });

  it('pulses for the chosen duration', async () => {
    const { simulator } = await openRemote();
    await pressButton('Pulse: 5 s');
    await setWheel('Pulse duration, minutes', 1);
    await pressButton('Done');
    await pressButton('Pulse: OUT1');

    await screen.findByText('OUT1 pulsed for 1 min 5 s');
    expect(listSentLines(simulator, 'AT+PULSE')).toEqual(['AT+PULSE="OUT1",65']);
  });

  it('reports a rejected command with an error haptic', async () => {
    const { services } = await openWithFailedOff('error');

    expect(await screen.findByText('Device rejected the setting')).toBeOnTheScreen();
    expect(services.hapticsService.results).toEqual(['error']);
  });

  it('disables sending offline and says why', async () => {
    await openOffline();

    expect(screen.getByRole('button', { name: 'On: OUT1' })).toBeDisabled();
    expect(getVolumeControl()).toBeDisabled();
    expect(screen.getByText('Connect to the device to send.')).toBeOnTheScreen();
  });
});

describe('banner of a failed Off', () => {
  it('sends Off again from another tab and then disappears', async () => {
    await openWithFailedOff('error');
    await pressControl('tab', 'Wi-Fi setup');
    await pressButton(`Turn off: ${BANNER_TEXT}`);

    await screen.findByText('OUT1 turned off');
    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });

  it('stays through a lost link and a reconnect', async () => {
    const { simulator } = await openWithFailedOff('powerCut');
    await screen.findByText('Not connected');
    simulator.restorePower();
    await pressButton('Reconnect');

    await screen.findByText('18/30');
    expect(screen.getByRole('button', { name: `Turn off: ${BANNER_TEXT}` })).toBeEnabled();
  });

  it('can be dismissed', async () => {
    await openWithFailedOff('error');
    await pressButton(`Dismiss: ${BANNER_TEXT}`);

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });

  it('is not shown for another device', async () => {
    await openWithFailedOff('error', {
      devices: [createSchoolBells(), createGateController()],
      prepareData: (environment) => seedDevice(environment, environment.simulators[1]),
    });
    await pressButton('Disconnect');
    await pressButton('Gate controller');

    await screen.findByRole(getPlatformRole('tab'), { name: 'Remote control' });
    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });
});

describe('volume', () => {
  it('sends only the level at which the slider is released', async () => {
    const { simulator } = await openRemote();
    await fireSliderEvent('slidingStart', 18);
    await fireSliderEvent('valueChange', 22);
    await screen.findByText('22/30');
    await fireSliderEvent('slidingComplete', 25);

    await screen.findByText('Volume set to 25');
    expect(listSentLines(simulator, 'AT+VOLUME=')).toEqual(['AT+VOLUME=25']);
  });

  it('sends an adjustment made with a screen reader', async () => {
    const { simulator } = await openRemote();
    const nativeEvent = { actionName: 'decrement' };
    await act(async () => fireEvent(getVolumeControl(), 'accessibilityAction', { nativeEvent }));

    await screen.findByText('Volume set to 17');
    expect(simulator.device.volume).toBe(17);
  });

  it('shows both levels if the device kept another one', async () => {
    const { simulator } = await openRemote();
    simulator.setFault({ kind: 'notStored', linePrefix: 'AT+VOLUME=' });
    await fireSliderEvent('slidingComplete', 25);

    await screen.findByText('You sent volume 25, but the device kept 18.');
    expect(getVolumeControl()).toHaveAccessibilityValue({ text: '18 of 30' });
  });

  it('offers to read the level after an unknown outcome', async () => {
    const { simulator } = await openRemote();
    simulator.setFault({ kind: 'truncatedResponse', linePrefix: 'AT+VOLUME=' });
    await fireSliderEvent('slidingComplete', 25);
    await pressButton('Read volume');

    expect(await screen.findByText('25/30')).toBeOnTheScreen();
  });
});

describe('output labels', () => {
  async function openLabelledDraft() {
    await openRemote({
      prepareData: (environment) => seedDraft(environment, { events: [buildEvent()] }),
    });
    await saveLabel('OUT1', 'Corridor bell');
    await pressControl('tab', 'Calendar');
    await pressButton('Edit: Timetable');
  }

  it('shows a label in the event list', async () => {
    await openLabelledDraft();

    expect(await screen.findByText(/Ring · Corridor bell · 5 s/)).toBeOnTheScreen();
  });

  it("shows a label in the event editor's picker", async () => {
    await openLabelledDraft();
    await pressButton('Add event');
    await pressControl('combobox', 'Output');

    expect(await screen.findByLabelText('Corridor bell')).toBeOnTheScreen();
  });

  it('saves a label offline', async () => {
    await openOffline();
    await saveLabel('OUT1', 'Świetlica');

    expect(await screen.findByText('Świetlica')).toBeOnTheScreen();
  });

  it('removes a label that is saved empty', async () => {
    await openRemote();
    await saveLabel('OUT1', 'Corridor bell');
    await saveLabel('Corridor bell', ' ');

    expect(await screen.findByRole('button', { name: 'On: OUT1' })).toBeOnTheScreen();
  });

  it('restores a removed label on Undo', async () => {
    await openRemote();
    await saveLabel('OUT1', 'Corridor bell');
    await saveLabel('Corridor bell', '');
    await pressButton('Undo');

    expect(await screen.findByText('Corridor bell')).toBeOnTheScreen();
  });

  it('keeps the typed label if storage is full', async () => {
    const { services } = await openRemote();
    fillStorage(services);
    await saveLabel('OUT1', 'Corridor bell');

    await screen.findByText(/^Couldn't save on this phone/);
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Corridor bell');
  });
});
