import type { backups as english } from '../en/backups';
import type { PolishTranslation } from '../types';

export const backups: PolishTranslation<typeof english> = {
  title: 'Kopie zapasowe',
  pickerTitle: 'Wybierz kopię',
  hint: 'Skonfiguruj kolejne urządzenie z kopii',
  count_one: '{{count}} kopia',
  count_few: '{{count}} kopie',
  count_many: '{{count}} kopii',
  count_other: '{{count}} kopii',
  deleted: 'Usunięto „{{name}}”',
  fromDrafts: 'Kalendarze ze szkiców',
  noCalendars: 'Bez kalendarzy',
  reading: 'Odczytywanie urządzenia…',
  readFirst: 'Najpierw trzeba odczytać urządzenie.',
  connectToRead: 'Połącz się z urządzeniem, aby odczytać jego zawartość.',
  empty: {
    title: 'Brak kopii',
    message:
      'Połącz się z urządzeniem i wybierz w jego menu „Utwórz kopię” albo zaimportuj plik kopii.',
  },
  content: {
    profiles_one: '{{count}} profil',
    profiles_few: '{{count}} profile',
    profiles_many: '{{count}} profili',
    profiles_other: '{{count}} profilu',
    calendars_one: '{{count}} kalendarz',
    calendars_few: '{{count}} kalendarze',
    calendars_many: '{{count}} kalendarzy',
    calendars_other: '{{count}} kalendarza',
    timeZone: 'strefa czasowa',
    clock: 'zegar',
  },
  parts: {
    profiles: 'Profile',
    calendars: 'Kalendarze',
    timeZone: 'Strefa czasowa',
    clock: 'Mechanizm i korekta',
    outputLabels: 'Opisy wyjść',
  },
  create: {
    title: 'Utwórz kopię',
    hint: 'Zapisz ustawienia w telefonie',
    save: 'Zapisz kopię',
    done: 'Zapisano kopię',
    contentTitle: 'Zawartość kopii',
    none: 'Brak',
    privacy: 'Kopia nigdy nie zawiera nazwy ani hasła sieci Wi-Fi.',
    draftsTitle: 'Kalendarze ze szkiców',
    draftsHint:
      'Z tego urządzenia nie da się odczytać kalendarzy. Wskaż szkic, który odpowiada każdemu z nich.',
    noDraft: 'Pomiń',
  },
  import: {
    action: 'Importuj',
    done: 'Zaimportowano „{{name}}”',
    refusedTitle: 'Nic nie zaimportowano',
    pickAgain: 'Inny plik',
    refusals: {
      damaged:
        'Ta kopia jest uszkodzona lub niepełna. Udostępnij ją ponownie z telefonu, w którym powstała.',
      foreign:
        'To nie jest kopia z Kuranta. Wybierz plik .json udostępniony z ekranu kopii zapasowych.',
      newer: 'Ta kopia pochodzi z nowszej wersji Kuranta. Zaktualizuj aplikację, aby ją otworzyć.',
      tooLarge: 'Ten plik przekracza 1 MB, czyli limit dla kopii.',
      unreadable:
        'Telefon nie mógł otworzyć pliku. Zapisz go najpierw w telefonie i spróbuj ponownie.',
      workbook:
        'To archiwum lub dokument, a nie kopia z Kuranta. Jeśli kopia jest w środku, najpierw ją rozpakuj.',
      notUtf8:
        'Ten plik nie jest tekstem w UTF-8. Jeśli to edytowana kopia, zapisz ją ponownie w UTF-8.',
    },
  },
};
