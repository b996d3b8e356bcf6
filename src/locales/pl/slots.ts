import type { slots as english } from '../en/slots';
import type { PolishTranslation } from '../types';

export const slots: PolishTranslation<typeof english> = {
  label: 'Kalendarz w urządzeniu',
  emptyOption: 'pusty',
  usage: 'Zdarzenia: {{eventCount}} z {{limit}}',
  reading: 'Odczytywanie…',
  clearing: 'Czyszczenie…',
  unknown: 'Przeciągnij w dół, aby odczytać zawartość.',
  offline: 'Połącz się, aby zobaczyć zawartość.',
  unreadable: 'To urządzenie nie pokazuje zawartości.',
  copy: 'Kopiuj do szkicu',
  clear: {
    action: 'Wyczyść ten kalendarz',
    hint: 'Wycisza go, np. na ferie lub wakacje',
    alreadyEmpty: 'Już jest pusty',
    title: 'Wyczyścić kalendarz {{slot}}?',
    message:
      'Jego zdarzenia zostaną najpierw zapisane jako szkic. Urządzenie samo ich nie przywróci: wgraj szkic, gdy mają znów działać.',
    unreadableMessage:
      'Z tego urządzenia nie da się odczytać zdarzeń, więc przepadną, jeśli nie masz ich w szkicu. Urządzenie samo ich nie przywróci.',
    confirm: 'Wyczyść',
    done: 'Wyczyszczono kalendarz {{slot}}',
    failed: 'Kalendarz {{slot}} nie został wyczyszczony i nadal działa. Spróbuj ponownie.',
    unconfirmed:
      'Brak potwierdzenia, więc kalendarz {{slot}} może nadal działać. Dla pewności wyczyść go ponownie.',
  },
  cleared: {
    title: 'Kalendarz {{slot}} jest pusty',
    message: 'Pozostanie wyciszony, dopóki nie wgrasz szkicu.',
    draftMessage: 'Pozostanie wyciszony, dopóki nie wgrasz ponownie szkicu „{{title}}”.',
    action: 'Wgraj ponownie',
  },
};
