import type { fields as english } from '../en/fields';
import type { PolishTranslation } from '../types';

export const fields: PolishTranslation<typeof english> = {
  name: 'Nazwa',
  nameErrors: {
    empty: 'Wpisz nazwę.',
    nonAscii: 'Użyj tylko znaków ASCII. Urządzenie nie zapisze znaku „{{character}}”.',
    tooLong: 'Użyj najwyżej 16 znaków.',
    untrimmed: 'Usuń spację z początku lub końca.',
  },
  fixName: 'Zmień na „{{name}}”',
  whatItDoes: 'Działanie',
  action: 'Akcja',
  output: 'Wyjście',
  duration: 'Czas trwania',
  instantHint: 'Ta akcja jest natychmiastowa, więc nie ma czasu trwania.',
  invalid: {
    name: 'Urządzenie nie zapisze tej nazwy.',
    action: 'Urządzenie nie ma takiej akcji.',
    output: 'Urządzenie nie ma takiego wyjścia.',
    durationSec: 'Ustaw co najmniej 1 sekundę.',
  },
  fix: {
    name: 'Popraw nazwę',
    action: 'Popraw akcję',
    output: 'Popraw wyjście',
    durationSec: 'Popraw czas',
  },
  wheels: { hours: '{{name}}, godziny', minutes: '{{name}}, minuty', seconds: '{{name}}, sekundy' },
  weekdaysRequired: 'Wybierz co najmniej jeden dzień.',
  ssid: 'Nazwa sieci (SSID)',
  ssidErrors: {
    empty: 'Wpisz nazwę sieci.',
    tooLong: 'Użyj najwyżej 32 znaków. Litery takie jak „ż” liczą się podwójnie.',
    lineBreak: 'Usuń znak nowego wiersza.',
  },
  ssidSpaceHint: 'Ta nazwa zaczyna się lub kończy spacją, która jest jej częścią.',
  password: 'Hasło Wi-Fi',
  passwordErrors: {
    required: 'Wpisz hasło.',
    length: 'Użyj od 8 do 63 znaków.',
    nonAscii: 'Użyj tylko znaków ASCII, bez polskich liter.',
  },
  showPassword: 'Pokaż hasło',
  hidePassword: 'Ukryj hasło',
  rememberPassword: 'Zapamiętaj hasło',
  rememberPasswordHint: 'W bezpiecznej pamięci tego telefonu',
  clearSearch: 'Wyczyść wyszukiwanie',
};
