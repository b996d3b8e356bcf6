import type { devices as english } from '../en/devices';
import type { PolishTranslation } from '../types';

export const devices: PolishTranslation<typeof english> = {
  pickerTitle: 'Wybierz urządzenie',
  scan: 'Szukaj',
  connectManually: 'Połącz ręcznie',
  empty: {
    title: 'Brak urządzeń.\nWyszukaj je lub połącz się ręcznie.',
    message: 'Włącz sterownik i stań blisko niego. Internet nie jest potrzebny.',
  },
  saved: 'Zapisane urządzenia ({{total}})',
  search: 'Szukaj na liście',
  noMatch: 'Żadne zapisane urządzenie nie pasuje do „{{query}}”.',
  lastConnected: 'Połączono {{day}}, {{time}}',
  passwordSaved: 'Hasło zapisane',
  inRange: 'W zasięgu',
  openOffline: 'Otwórz offline',
  onThisPhone: 'W tym telefonie',
  nearby: 'W pobliżu',
  nearbyCount: 'W pobliżu ({{total}})',
  signal: { strong: 'Silny sygnał', fair: 'Średni sygnał', weak: 'Słaby sygnał' },
  sharedSsid_one: 'Tej nazwy używa {{count}} urządzenie.',
  sharedSsid_few: 'Tej nazwy używają {{count}} urządzenia. Stań przy właściwym.',
  sharedSsid_many: 'Tej nazwy używa {{count}} urządzeń. Stań przy właściwym.',
  sharedSsid_other: 'Tej nazwy używa {{count}} urządzenia. Stań przy właściwym.',
  prefixSeparator: ' lub ',
  noScan:
    'Ten telefon nie pozwala aplikacjom wyszukiwać sieci, więc poszukaj w ustawieniach Wi-Fi nazwy zaczynającej się od {{prefixes}}.',
  noneFound: {
    title: 'Nie znaleziono nowych urządzeń',
    message:
      'Kurant szuka sieci o nazwach zaczynających się od {{prefixes}}. Sprawdź zasilanie urządzenia, podejdź bliżej i wyszukaj ponownie.',
  },
  cachedScan:
    'Telefon ogranicza częstotliwość wyszukiwania, więc to jego ostatnie wyniki. Wyszukaj ponownie za dwie minuty.',
  scanFailed: 'Telefon nie mógł wyszukać sieci. Spróbuj ponownie lub połącz się ręcznie.',
  permission: {
    title: 'Pozwól wyszukiwać urządzenia',
    message:
      'Android pokazuje sieci Wi-Fi tylko aplikacjom z dostępem do dokładnej lokalizacji i urządzeń w pobliżu. Kurant nigdy nie sprawdza Twojego położenia.',
  },
  forget: {
    action: 'Zapomnij hasło',
    title: 'Zapomnieć hasło urządzenia {{name}}?',
    warning:
      'Urządzenie nigdy nie ujawnia swojego hasła. Upewnij się, że masz je zanotowane, bo bez niego już się nie połączysz.',
    confirm: 'Zapomnij',
    done: 'Usunięto hasło z telefonu',
  },
  delete: {
    title: 'Usunąć urządzenie {{name}}?',
    message:
      'Jego hasło, profile i dziennik poleceń znikną z telefonu. Szkice i kopie zostaną, a w samym urządzeniu nic się nie zmieni.',
    done: 'Usunięto „{{name}}”',
  },
  unreadable: {
    title_one: 'Nie można odczytać {{count}} wpisu',
    title_few: 'Nie można odczytać {{count}} wpisów',
    title_many: 'Nie można odczytać {{count}} wpisów',
    title_other: 'Nie można odczytać {{count}} wpisu',
    message:
      'Dane są uszkodzone albo pochodzą z nowszej wersji Kuranta. Pozostały nienaruszone, więc aktualizacja aplikacji może je przywrócić.',
    action: 'Usuń nieczytelne dane',
    confirmTitle: 'Usunąć nieczytelne dane?',
    confirmMessage: 'Żadna późniejsza wersja już ich nie przywróci. Pozostałe dane zostaną.',
  },
};
