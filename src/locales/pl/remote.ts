import type { remote as english } from '../en/remote';
import type { PolishTranslation } from '../types';

export const remote: PolishTranslation<typeof english> = {
  outputs: 'Wyjścia',
  audio: 'Dźwięk',
  track: 'Utwór',
  pulseDuration: 'Czas impulsu',
  pulseSummary: 'Impuls: {{duration}}',
  sending: 'Wysyłanie',
  commands: { on: 'Włącz', off: 'Wyłącz', pulse: 'Impuls', play: 'Odtwórz', stop: 'Stop' },
  sent: {
    on: 'Włączono: {{name}}',
    off: 'Wyłączono: {{name}}',
    pulse: 'Podano impuls {{duration}}: {{name}}',
    play: 'Odtwarzanie utworu {{track}}',
    stop: 'Zatrzymano odtwarzanie',
  },
  failed: { off: 'Wyjście „{{name}}” może być nadal włączone', stop: 'Utwór może nadal grać' },
  retry: { off: 'Wyłącz', stop: 'Stop' },
  noOutputs: {
    title: 'Brak wyjść',
    message: 'Urządzenie nie zgłasza żadnego wyjścia. Przeciągnij w dół, aby sprawdzić ponownie.',
  },
  label: {
    edit: 'Zmień opis: {{name}}',
    title: 'Opis wyjścia {{output}}',
    field: 'Opis',
    hint: 'Zostaje w tym telefonie. Bez opisu zobaczysz {{output}}.',
    duplicate: 'Inne wyjście już się tak nazywa.',
    removed: 'Usunięto opis',
  },
  volume: {
    title: 'Głośność',
    value: '{{level}} z {{maxLevel}}',
    unknown: 'Nieznana',
    read: 'Odczytaj głośność',
    reading: 'Odczytywanie głośności…',
    saved: 'Ustawiono głośność {{level}}',
    mismatch: 'Wysłano głośność {{expected}}, ale urządzenie ma {{actual}}.',
  },
};
