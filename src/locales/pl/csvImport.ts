import type { csvImport as english } from '../en/csvImport';
import type { PolishTranslation } from '../types';

export const csvImport: PolishTranslation<typeof english> = {
  title: 'Import CSV',
  intro: {
    title: 'Wczytaj gotowy plan',
    message: 'Użyj kalendarza wyeksportowanego z Kuranta albo własnej tabeli w pliku CSV.',
  },
  steps: {
    file: { title: 'Wskaż plik', description: 'CSV UTF-8, do 1 MB' },
    preview: { title: 'Sprawdź podgląd', description: 'Przejrzyj zdarzenia i dopasuj kolumny' },
    draft: { title: 'Utwórz nowy szkic', description: 'Pozostałe szkice się nie zmienią' },
  },
  chooseFile: 'Wybierz plik',
  chooseAnotherFile: 'Wybierz inny plik',
  failures: {
    tooLarge: {
      title: 'Plik jest za duży',
      message: 'Limit to 1 MB. Zapisz sam arkusz z planem jako „CSV UTF-8”.',
    },
    unreadable: {
      title: 'Nie udało się otworzyć pliku',
      message: 'Zapisz jego kopię w telefonie i wybierz go ponownie.',
    },
    workbook: {
      title: 'To skoroszyt, a nie plik CSV',
      message: 'Otwórz go w arkuszu kalkulacyjnym i zapisz jako „CSV UTF-8”.',
    },
    notUtf8: {
      title: 'Plik ma inne kodowanie niż UTF-8',
      message: 'Otwórz go w arkuszu kalkulacyjnym i zapisz jako „CSV UTF-8”.',
    },
    noRows: {
      title: 'W pliku nie ma zdarzeń',
      message: 'Każde zdarzenie musi mieć swój wiersz pod nagłówkiem.',
    },
    noTimes: {
      title: 'W pliku nie ma godzin',
      message: 'Potrzebna jest kolumna z godzinami, np. 7:45, i osobny wiersz na każde zdarzenie.',
    },
    invalidQuotes: {
      title: 'Błędny cudzysłów w pliku',
      message: 'Usuń lub zamknij cudzysłów w wierszu {{row}} i zapisz plik ponownie.',
    },
    tooManyRows: {
      title: 'Plik ma za dużo wierszy',
      message:
        'Szkic mieści do {{limit}} zdarzeń, a plik ma ich {{rowCount}}. Podziel go na mniejsze pliki.',
    },
  },
  rowCount_one: '{{count}} wiersz',
  rowCount_few: '{{count}} wiersze',
  rowCount_many: '{{count}} wierszy',
  rowCount_other: '{{count}} wiersza',
  views: { events: 'Zdarzenia', columns: 'Kolumny' },
  row: 'Wiersz {{row}}',
  cell: 'Wiersz {{row}}, kolumna „{{column}}”',
  questions: {
    dateOrder: 'Jaką datę oznacza „{{value}}”?',
    durationFormat: 'Ile trwa „{{value}}”?',
    dayPeriod: 'Którą godzinę oznacza „{{value}}”?',
    hint: '{{cell}}. Odpowiedź dotyczy wszystkich takich wartości.',
    required: 'Najpierw odpowiedz na pytania o plik.',
  },
  errorCount_one: '{{count}} wiersz z błędem',
  errorCount_few: '{{count}} wiersze z błędami',
  errorCount_many: '{{count}} wierszy z błędami',
  errorCount_other: '{{count}} wiersza z błędami',
  errors: {
    missingValue: 'Ta komórka jest pusta.',
    invalidTime: '„{{value}}” to nie godzina. Wpisz np. 7:45.',
    invalidDate: '„{{value}}” nie jest pełną datą. Wpisz np. 20.03.2027.',
    invalidWeekdays: '„{{value}}” to nie dni tygodnia. Wpisz np. pn–pt.',
    invalidDuration: '„{{value}}” to nie czas krótszy niż doba. Wpisz np. 0:00:05.',
    dateConflict: '„{{value}}” nie pasuje do daty w tym wierszu. Zostaw datę albo dni.',
    endBeforeStart: '„{{value}}” wypada przed początkiem.',
    extraCell:
      '„{{value}}” jest poza tabelą. Dodaj nagłówek albo ujmij w cudzysłów wartości z przecinkiem lub średnikiem.',
  },
  skippedRows: 'Pominięte tytuły i uwagi ({{total}})',
  unusedColumns: 'Nieużyte kolumny: {{columns}}',
  columnsTitle: 'Z pliku',
  fields: {
    name: 'Kolumna nazwy',
    start: 'Kolumna początku',
    end: 'Kolumna końca',
    date: 'Kolumna daty',
    weekdays: 'Kolumna dni tygodnia',
    action: 'Kolumna akcji',
    output: 'Kolumna wyjścia',
    duration: 'Kolumna czasu trwania',
  },
  noColumn: 'Brak',
  defaultValue: 'Domyślnie: {{value}}',
  endHint: 'Dodaje drugi dzwonek o godzinie końca.',
  startRequired: 'Wskaż kolumnę z godziną początku.',
  defaultsTitle: 'Wartości domyślne',
  defaultName: 'Dzwonek',
  endName: '{{name}} koniec',
  noEvents: 'Brak poprawnych wierszy. Sprawdź kolumny.',
  tooManyEvents: 'Szkic mieści do {{limit}} zdarzeń. Pomiń kolumnę końca albo podziel plik.',
  create: 'Utwórz szkic',
  partial: {
    title_one: 'Pominąć {{count}} wiersz?',
    title_few: 'Pominąć {{count}} wiersze?',
    title_many: 'Pominąć {{count}} wierszy?',
    title_other: 'Pominąć {{count}} wiersza?',
    message:
      'Wiersze z błędami nie trafią do szkicu. Aby je dodać, popraw plik i wybierz go ponownie.',
    confirm: 'Importuj resztę',
  },
  imported_one: 'Zaimportowano {{count}} zdarzenie',
  imported_few: 'Zaimportowano {{count}} zdarzenia',
  imported_many: 'Zaimportowano {{count}} zdarzeń',
  imported_other: 'Zaimportowano {{count}} zdarzenia',
};
