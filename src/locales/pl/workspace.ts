import type { workspace as english } from '../en/workspace';
import type { PolishTranslation } from '../types';

export const workspace: PolishTranslation<typeof english> = {
  subtitle: '{{model}} · wersja {{firmware}}',
  disconnect: 'Rozłącz',
  reconnect: 'Połącz ponownie',
  sendToDevice: 'Wyślij',
  connectToSend: 'Aby wysłać, połącz się z urządzeniem.',
  needsConnection: 'Wymaga połączenia',
  status: {
    idle: 'Offline',
    joining: 'Łączenie…',
    probing: 'Łączenie…',
    connected: 'Połączono',
    lost: 'Ponowne łączenie…',
    failed: 'Brak połączenia',
  },
  banner: {
    idle: 'Bez połączenia zmiany zostają w telefonie.',
    lost: 'Połączenie zerwane. Ponowne łączenie…',
    failed: 'Brak odpowiedzi. Zmiany zachowano.',
  },
  tabs: {
    wifi: 'Wi-Fi',
    profiles: 'Profile',
    calendar: 'Kalendarz',
    remote: 'Pilot',
    config: 'Konfiguracja',
  },
  shortTabs: {
    wifi: 'Wi-Fi',
    profiles: 'Profile',
    calendar: 'Kalendarz',
    remote: 'Pilot',
    config: 'Konfig.',
  },
  noTabs: {
    title: 'Nie ma czego konfigurować',
    message:
      'Oprogramowanie urządzenia nie zgłasza żadnej funkcji, którą Kurant obsługuje. Zapytaj producenta o aktualizację.',
  },
};
