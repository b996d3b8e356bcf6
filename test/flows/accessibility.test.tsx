import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { getPlatformRole } from '../../src/components/common/platformRole';
import { openEventEditor, openWorkspace } from '../support/app';
import { pressButton, pressControl } from '../support/interactions';

it.each([
  ['Wi-Fi setup', 'Password set'],
  ['Profiles', 'Fire drill'],
  ['Calendar', 'Copy to a draft'],
  ['Remote control', '18/30'],
  ['Configuration', 'Daylight saving'],
])('gives every control on the %s tab a role and a name', async (tabName, loadedText) => {
  await openWorkspace(tabName);
  await screen.findByText(loadedText, { includeHiddenElements: true });

  const namedControls = screen.getAllByRole(/./, { name: /\w/ });
  const pressables = screen.root
    .findAll(({ type, props }) => type === 'View' && props.accessible && props.onClick)
    .filter((element) => !isHiddenFromAccessibility(element));

  expect(pressables).not.toHaveLength(0);
  expect(pressables.filter((element) => !namedControls.includes(element)).length).toBe(0);
});

it('exposes the value of a dropdown', async () => {
  await openEventEditor();

  expect(
    screen.getByRole(getPlatformRole('combobox'), { name: 'Output' }),
  ).toHaveAccessibilityValue({ text: 'OUT1' });
});

it('lists the options of a dropdown as radio buttons under VoiceOver only', async () => {
  await openEventEditor();
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);

  await pressControl('combobox', 'Output');

  expect(screen.queryAllByRole('radio', { name: /^OUT/ })).toHaveLength(
    Platform.OS === 'ios' ? 8 : 0,
  );
});

it('hides the screen under a sheet from the screen reader', async () => {
  await openEventEditor();

  await pressButton('Start time');

  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

it('announces a result once, although the screen changes', async () => {
  await openEventEditor();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await pressButton('Save');
  await pressButton('Back');

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Event saved']]);
});
