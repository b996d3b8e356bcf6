import type { wifi as english } from '../en/wifi';
import type { PolishTranslation } from '../types';

export const wifi: PolishTranslation<typeof english> = {
  currentTitle: 'Sieć Wi-Fi urządzenia',
  passwordSet: 'Hasło ustawione',
  noPassword: 'Bez hasła',
  changeTitle: 'Zmień nazwę lub hasło',
  secured: 'Z hasłem',
  open: 'Sieć otwarta',
  newPassword: 'Nowe hasło',
  keepPasswordHint: 'Zostaw puste, aby zachować obecne hasło.',
  requiredPasswordHint: 'Wpisz nowe hasło albo obecne, aby je zachować.',
  prefixHint: 'Wyszukiwanie w innych telefonach nie znajdzie tej nazwy: szuka {{prefixes}}.',
  linkWarning:
    'Połączenie zostanie zerwane. Trzeba będzie połączyć się ponownie, z nową nazwą i hasłem.',
  noChanges: 'Najpierw zmień nazwę lub hasło.',
  confirm: {
    secured: {
      title: 'Zmienić Wi-Fi urządzenia?',
      message:
        'Sieć uruchomi się ponownie jako {{ssid}}. Urządzenie nigdy nie ujawnia hasła, więc je zanotuj.',
      action: 'Zmień',
    },
    open: {
      title: 'Zostawić sieć bez hasła?',
      message:
        'Każdy w zasięgu sieci {{ssid}} będzie mógł sterować wyjściami i zmieniać ustawienia.',
      action: 'Zostaw bez hasła',
    },
  },
  sent: {
    title: 'Wysłano nowe ustawienia Wi-Fi',
    message: 'Urządzenie uruchamia sieć ponownie jako {{ssid}}. Daj mu kilka sekund.',
  },
  unconfirmed: {
    title: 'Wysłano, ale bez potwierdzenia',
    message:
      'Połączenie zostało zerwane przed odpowiedzią, co się często zdarza. Kurant spróbuje najpierw sieci {{ssid}} z nowym hasłem, a potem starych ustawień.',
  },
};
