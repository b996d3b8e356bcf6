import type { configuration as english } from '../en/configuration';
import type { PolishTranslation } from '../types';

export const configuration: PolishTranslation<typeof english> = {
  clock: 'Zegar',
  clockAndZone: 'Zegar i strefa czasowa',
  mechanism: 'Mechanizm',
  mechanismHint: 'Wybierz typ podany na mechanizmie zegara.',
  mechanisms: {
    none: 'Brak',
    minutePulse: 'Impuls minutowy',
    halfMinutePulse: 'Impuls półminutowy',
    secondPulse: 'Impuls sekundowy',
    motor: 'Silnikowy',
  },
  shift: {
    title: 'Korekta',
    label: 'Korekta w minutach',
    hint: 'Plus przesuwa wskazówki do przodu, minus je cofa.',
    invalid: 'Wpisz liczbę całkowitą od −{{limit}} do {{limit}}.',
  },
  dial: {
    title: 'Tarcza pokazuje…',
    description: 'Oblicz korektę z położenia wskazówek',
    needsTime: 'Wymaga czasu sterownika',
    instruction: 'Ustaw godzinę, którą widać teraz na tarczy.',
    label: 'Tarcza',
    result: 'Nowa korekta: {{shift}}',
    inputs: 'Sterownik {{time}} · zapisana korekta {{shift}}',
    submit: 'Użyj korekty',
  },
  catchUp: 'Po zapisaniu wskazówki ustawią się w ciągu kilku minut.',
  revert: 'Wycofaj',
  reverted: 'Wycofano zmiany',
  saved: 'Zapisano w urządzeniu',
  result: {
    failed: 'Nie zapisano',
    partlyFailed: 'Nie wszystko zapisano',
    unknown: 'Zapis niepotwierdzony',
    editsKept: 'Zmiany, których nie ma w urządzeniu, zostają tutaj. Możesz je zapisać ponownie.',
    mismatch: 'Urządzenie zapisało inną wartość.\nWysłano: {{expected}}\nW urządzeniu: {{actual}}',
    close: 'Wróć do ustawień',
  },
  offline: {
    title: 'Połącz się, aby zobaczyć ustawienia',
    message: 'Ustawienia zegara i stan są odczytywane wprost z urządzenia.',
  },
};
