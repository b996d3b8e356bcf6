import type { lessons as english } from '../en/lessons';
import type { PolishTranslation } from '../types';

export const lessons: PolishTranslation<typeof english> = {
  title: 'Dodaj lekcje',
  draftTitle: 'Lekcje',
  firstStart: 'Początek pierwszej lekcji',
  ringTime: 'Czas dzwonienia',
  count: 'Lekcje',
  lessonLength: 'Czas lekcji',
  defaultBreak: 'Przerwa',
  preview: 'Plan dzwonków',
  minutes: 'Minuty',
  minutesError: 'Wpisz liczbę całkowitą od {{min}} do {{max}}.',
  pastMidnight: 'Ostatnia lekcja musi skończyć się przed północą.',
  add_one: 'Dodaj {{count}} zdarzenie',
  add_few: 'Dodaj {{count}} zdarzenia',
  add_many: 'Dodaj {{count}} zdarzeń',
  add_other: 'Dodaj {{count}} zdarzenia',
  added_one: 'Dodano {{count}} zdarzenie',
  added_few: 'Dodano {{count}} zdarzenia',
  added_many: 'Dodano {{count}} zdarzeń',
  added_other: 'Dodano {{count}} zdarzenia',
  names: { lesson: 'Lekcja {{lessonNumber}}', break: 'Przerwa {{lessonNumber}}' },
};
