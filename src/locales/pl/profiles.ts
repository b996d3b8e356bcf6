import type { profiles as english } from '../en/profiles';
import type { PolishTranslation } from '../types';

export const profiles: PolishTranslation<typeof english> = {
  title: 'Profile wejść ({{total}} z {{limit}})',
  add: 'Dodaj profil',
  full: 'Urządzenie nie pomieści więcej profili. Usuń jeden, aby dodać nowy.',
  empty: {
    title: 'Brak profili',
    message:
      'Profil określa, co robi przycisk lub czujnik podłączony do wejścia, np. włącza dzwonek.',
  },
  emptyOffline: {
    title: 'Brak profili w telefonie',
    message: 'Połącz się z urządzeniem, aby odczytać jego profile.',
  },
  profileName: 'Profil {{index}}',
  input: 'Wejście',
  inputName: 'Wejście {{inputNo}}',
  invalidInput: 'Urządzenie nie ma takiego wejścia.',
  fixInput: 'Popraw wejście',
  instant: 'Natychmiast',
  syncState: { local: 'Lokalny', synced: 'Zgodny', modified: 'Zmieniony' },
  unconfirmedHint: 'Jeszcze niepotwierdzony',
  conflictHint: 'Urządzenie ma inną wersję',
  summary: {
    ring: 'Wejście {{inputNo}} włącza dzwonek na wyjściu {{output}} na {{duration}}.',
    pulse: 'Wejście {{inputNo}} podaje impuls {{duration}} na wyjście {{output}}.',
    on: 'Wejście {{inputNo}} włącza wyjście {{output}}.',
    off: 'Wejście {{inputNo}} wyłącza wyjście {{output}}.',
    toggle: 'Wejście {{inputNo}} przełącza wyjście {{output}}.',
    custom: 'Wejście {{inputNo}}: {{details}}',
  },
  fixToSend: {
    name: 'Aby wysłać, popraw nazwę.',
    inputNo: 'Aby wysłać, wybierz inne wejście.',
    action: 'Aby wysłać, wybierz inną akcję.',
    output: 'Aby wysłać, wybierz inne wyjście.',
    durationSec: 'Aby wysłać, ustaw czas trwania.',
  },
  saveLocally: 'Zapisz lokalnie',
  saved: 'Zapisano profil w telefonie',
  sent: 'Wysłano i sprawdzono profil',
  discarded: 'Odrzucono Twoją zmianę',
  keepDeviceVersion: 'Zostaw wersję z urządzenia',
  comparison: { phone: 'W telefonie', device: 'W urządzeniu', none: 'Nie zapisano' },
  conflict: {
    title: 'Zastąpić profil {{index}}?',
    message: 'Pod tym numerem urządzenie ma teraz inny profil. Zastąpi go „{{name}}”.',
    action: 'Zastąp',
  },
  mismatch: {
    title: 'Profil {{index}} się nie zgadza',
    message:
      'Urządzenie przyjęło profil „{{name}}”, ale zapisało inne wartości. Twoja zmiana pozostaje w telefonie.',
    action: 'Wyślij ponownie',
  },
  failures: {
    superseded: 'Nie usunięto: w międzyczasie profil został zmieniony.',
    readFailed:
      'Nie udało się odczytać profili, więc nic nie zmieniono. Podejdź bliżej i spróbuj ponownie.',
    invalid: 'Nie wysłano: urządzenie nie zapisze tego profilu. Otwórz go i sprawdź pola.',
    conflict: 'Nie wysłano: urządzenie ma inną wersję. Wyślij profil ponownie, aby je porównać.',
    mismatch: 'Urządzenie zapisało inne wartości. Wyślij profil ponownie, aby je porównać.',
  },
  sendAll: {
    action: 'Wyślij ({{total}})',
    question_one: 'Wysłać {{count}} profil?',
    question_few: 'Wysłać {{count}} profile?',
    question_many: 'Wysłać {{count}} profili?',
    question_other: 'Wysłać {{count}} profilu?',
    consequence: 'Wejścia urządzenia od razu zaczną działać po nowemu: {{names}}.',
    confirm: 'Wyślij',
    progressTitle: 'Wysyłanie profili',
    stage: 'Wysyłanie i sprawdzanie profilu „{{name}}”…',
    done_one: 'Wysłano i sprawdzono {{count}} profil',
    done_few: 'Wysłano i sprawdzono {{count}} profile',
    done_many: 'Wysłano i sprawdzono {{count}} profili',
    done_other: 'Wysłano i sprawdzono {{count}} profilu',
    partial: 'Wysłano i sprawdzono {{sentCount}} z {{totalCount}}. Zmiany są zachowane.',
  },
  deletion: {
    action: 'Usuń profil',
    question: 'Usunąć profil {{index}}?',
    consequence:
      'Profil „{{name}}” zostanie usunięty z urządzenia i z telefonu. Nie można tego cofnąć.',
    conflict:
      'Profil zmienił się w urządzeniu: teraz to „{{name}}” ({{details}}). Usunięcia nie można cofnąć.',
    confirmConflict: 'Usuń mimo to',
    offline: 'Aby usunąć ten profil z urządzenia, połącz się z nim.',
    progress: 'Usuwanie profilu…',
    mismatch: 'Urządzenie przyjęło polecenie, ale nadal ma ten profil. Spróbuj ponownie.',
    done: 'Usunięto profil',
  },
  picker: {
    title: 'Użyj profilu',
    subtitle: 'Wypełnia akcję, wyjście i czas trwania.',
    empty: 'Dodaj profil w zakładce Profile, aby go tu użyć.',
  },
};
