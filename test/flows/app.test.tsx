import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit/function';
import { useLocales } from 'expo-localization';
import { App } from '../../App';
import { AboutSection } from '../../src/components/settings/AboutSection';
import { renderApp } from '../support/app';
import { createEnvironment } from '../support/environment';
import { chooseMenuAction, pressButton } from '../support/interactions';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useLocales: jest.fn(),
}));
jest.mock('../../src/components/settings/AboutSection');

const setSystemLanguage = (languageCode) => useLocales.mockReturnValue([{ languageCode }]);

beforeEach(() => setSystemLanguage('en'));

async function switchToPolish() {
  const environment = await createEnvironment([]);
  await renderApp(environment);
  setSystemLanguage('pl');
  screen.rerender(<App services={environment.services} />);
}

it('follows a change of the system language without a restart', async () => {
  await switchToPolish();

  expect(await screen.findByRole('button', { name: 'Połącz ręcznie' })).toBeOnTheScreen();
});

it('names generated lessons in Polish', async () => {
  await switchToPolish();

  await pressButton('Szkice kalendarzy');
  await chooseMenuAction('Nowy szkic', 'Dodaj lekcje');
  await pressButton('Dodaj 16 zdarzeń');

  expect(await screen.findByRole('button', { name: 'Lekcja 1' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Przerwa 1' })).toBeOnTheScreen();
});

it('leads back to the device list after a screen throws', async () => {
  AboutSection.mockImplementation(() => {
    throw new Error('Injected render failure');
  });
  // React logs each error that a boundary catches.
  console.error.mockImplementation(noop);
  await renderApp(await createEnvironment([]));

  await pressButton('Settings');
  await pressButton('Back to devices');

  expect(await screen.findByRole('button', { name: 'Scan' })).toBeOnTheScreen();
});
