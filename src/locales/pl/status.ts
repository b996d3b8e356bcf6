import type { status as english } from '../en/status';
import type { PolishTranslation } from '../types';

export const status: PolishTranslation<typeof english> = {
  title: 'Stan',
  timeLabel: 'Czas sterownika',
  timeLabelWithHands: 'Czas sterownika (nie wskazówek)',
  noTime: 'Czas jeszcze nieznany',
  estimated: 'Według ostatniego odczytu',
  uptime: 'Czas pracy',
  firmware: 'Wersja',
  errorCount: 'Błędy',
  difference: {
    none: 'Zgodny z telefonem',
    ahead: 'Spieszy się o {{interval}}',
    behind: 'Spóźnia się o {{interval}}',
  },
  warning: {
    noTime: 'Urządzenie nie zna jeszcze czasu',
    ahead: 'Urządzenie spieszy się o {{interval}} względem telefonu',
    behind: 'Urządzenie spóźnia się o {{interval}} względem telefonu',
    eventsStopped: 'Bez tego zdarzenia nie zadziałają.',
    eventsOffset: 'Zdarzenia działają według czasu urządzenia.',
  },
  advice: {
    setTime: 'Jeśli telefon pokazuje właściwą godzinę, ustaw czas według niego.',
    waitForGps:
      'Czas pochodzi z GPS. Sprawdź, czy nic nie zasłania antenie nieba, i odśwież za kilka minut.',
    checkZone:
      'To wygląda na inną strefę czasową. Sprawdź najpierw strefę i czas letni w urządzeniu.',
    fixedZone:
      'To urządzenie nie ma ustawienia strefy i zapewne pracuje w innej, np. UTC. Wtedy ustawienie czasu nie usunie różnicy: uwzględnij ją w godzinach zdarzeń.',
  },
  setTime: {
    action: 'Ustaw z telefonu',
    question: 'Ustawić czas z telefonu?',
    consequence:
      'Urządzenie od razu przejdzie na nowy czas, we własnej strefie. Zdarzenie przypadające na tę porę może zostać pominięte lub powtórzone.',
    confirm: 'Ustaw czas',
    verified: 'Ustawiono czas z telefonu',
    sent: 'Wysłano czas. To urządzenie nie pozwala go sprawdzić.',
    stillNoTime: 'Urządzenie przyjęło polecenie, ale nadal nie zna czasu.',
    mismatch: 'Urządzenie przyjęło czas, ale pokazuje {{actual}} zamiast {{expected}}.',
  },
  counters: {
    title: 'Liczniki błędów',
    empty: 'To urządzenie nie podaje liczników',
    types: {
      powerFailure: 'Zaniki zasilania',
      gpsSignalLost: 'Zaniki sygnału GPS',
      lineOpen: 'Przerwy linii zegarowej',
      overcurrent: 'Przeciążenia',
      watchdogReset: 'Samoczynne restarty',
    },
  },
  reset: {
    action: 'Wyzeruj',
    offline: 'Aby wyzerować liczniki, połącz się z urządzeniem.',
    question: 'Wyzerować liczniki błędów?',
    consequence: 'Wszystkie liczniki w urządzeniu wrócą do 0. Nie można tego cofnąć.',
    confirm: 'Wyzeruj liczniki',
    verified: 'Wyzerowano liczniki',
    mismatch_one: 'Urządzenie przyjęło polecenie, ale nadal pokazuje {{count}} błąd.',
    mismatch_few: 'Urządzenie przyjęło polecenie, ale nadal pokazuje {{count}} błędy.',
    mismatch_many: 'Urządzenie przyjęło polecenie, ale nadal pokazuje {{count}} błędów.',
    mismatch_other: 'Urządzenie przyjęło polecenie, ale nadal pokazuje {{count}} błędu.',
  },
};
