import type { upload as english } from '../en/upload';
import type { PolishTranslation } from '../types';

export const upload: PolishTranslation<typeof english> = {
  action: 'Wgraj',
  progressTitle: 'Wgrywanie do kalendarza {{slot}}',
  stages: {
    sending: 'Wysyłanie zdarzeń. Pozostań blisko urządzenia.',
    committing: 'Zapisywanie w urządzeniu. Tego nie można już anulować.',
    verifying: 'Sprawdzanie zapisu. Tego nie można już anulować.',
  },
  noCalendar: {
    title: '{{name}} nie ma kalendarza',
    message: 'Rozłącz się i wybierz dla tego szkicu inne urządzenie.',
  },
  blocked: {
    limitTitle: 'Za dużo zdarzeń',
    invalidTitle_one: 'Najpierw popraw {{count}} zdarzenie',
    invalidTitle_few: 'Najpierw popraw {{count}} zdarzenia',
    invalidTitle_many: 'Najpierw popraw {{count}} zdarzeń',
    invalidTitle_other: 'Najpierw popraw {{count}} zdarzenia',
    subtitle: 'Nic nie wysłano do urządzenia {{name}}.',
    limit: 'Jest {{eventCount}}, a limit to {{limit}}',
    limitHint_one: 'Usuń {{count}} zdarzenie i wgraj ponownie.',
    limitHint_few: 'Usuń {{count}} zdarzenia i wgraj ponownie.',
    limitHint_many: 'Usuń {{count}} zdarzeń i wgraj ponownie.',
    limitHint_other: 'Usuń {{count}} zdarzenia i wgraj ponownie.',
  },
  review: {
    title: 'Zastąpić kalendarz {{slot}}?',
    emptyTitle: 'Wgrać do kalendarza {{slot}}?',
    confirm_one: 'Wgraj {{count}} zdarzenie',
    confirm_few: 'Wgraj {{count}} zdarzenia',
    confirm_many: 'Wgraj {{count}} zdarzeń',
    confirm_other: 'Wgraj {{count}} zdarzenia',
    unchanged_one: '{{count}} zdarzenie bez zmian',
    unchanged_few: '{{count}} zdarzenia bez zmian',
    unchanged_many: '{{count}} zdarzeń bez zmian',
    unchanged_other: '{{count}} zdarzenia bez zmian',
    comparing: 'Porównywanie z urządzeniem',
    otherSlot: 'Ten szkic był dotąd przypisany do kalendarza {{slot}}.',
    unreadable:
      'To urządzenie nie pokazuje zawartości kalendarza. Wszystkie jego zdarzenia zostaną zastąpione.',
    sharedOutputs:
      'Kalendarz {{slot}} steruje tymi samymi wyjściami: {{outputs}}. Oba będą działać jednocześnie.',
  },
  diff: {
    added: 'Dodane',
    removed: 'Usunięte',
    moved: 'Przesunięte z {{before}} na {{after}}',
    renamed: 'Poprzednia nazwa: „{{before}}”',
    changed: '{{after}} zamiast {{before}}',
    none: 'Bez zmian',
    noneHint: 'Urządzenie ma już te zdarzenia.',
  },
  causes: {
    rejected: 'Urządzenie odrzuciło ustawienie.',
    timeout: 'Urządzenie przestało odpowiadać.',
    network: 'Połączenie zostało zerwane.',
    invalidResponse: 'Odpowiedź urządzenia była nieczytelna.',
    conflict: 'Odpowiedziało inne urządzenie albo z tego korzysta inny telefon.',
    notSent: 'Nie ma już połączenia z urządzeniem.',
  },
  results: {
    verified: {
      title: 'Wgrano i sprawdzono',
      message: 'Odczytany kalendarz {{slot}} zgadza się ze szkicem: {{events}}.',
    },
    sent: {
      title: 'Wysłano kalendarz',
      message:
        'Urządzenie przyjęło {{events}} do kalendarza {{slot}}. Nie pozwala ich odczytać w celu sprawdzenia.',
    },
    cancelled: {
      title: 'Anulowano wgrywanie',
      message: 'Kalendarz {{slot}} ma nadal poprzednie zdarzenia.',
    },
    unconfirmed: {
      title: 'Wgranie niepotwierdzone',
      message:
        'Wysłano wszystkie zdarzenia, ale nie udało się potwierdzić wyniku. Kalendarz {{slot}} ma albo stare, albo nowe zdarzenia. Dla pewności wgraj ponownie.',
    },
    mismatch: {
      title: 'Urządzenie ma inną zawartość',
      message:
        'Kalendarz {{slot}} nie zgadza się ze szkicem. Wysłano: {{events}}. Odczytano: {{actualEvents}}.',
    },
    incomplete: {
      title: 'Wgrywanie przerwane na zdarzeniu {{eventNumber}}',
      message:
        'Szkic i kalendarz w urządzeniu pozostały bez zmian. Kolejna próba wyśle wszystko od nowa.',
    },
    failed: {
      title: 'Nie zapisano kalendarza',
      message: 'Kalendarz {{slot}} ma nadal poprzednie zdarzenia, a szkic pozostał bez zmian.',
    },
  },
};
