import type { drafts as english } from '../en/drafts';
import type { PolishTranslation } from '../types';

export const drafts: PolishTranslation<typeof english> = {
  title: 'Szkice kalendarzy',
  hint: 'Zaplanuj kalendarz bez urządzenia',
  count_one: '{{count}} szkic',
  count_few: '{{count}} szkice',
  count_many: '{{count}} szkiców',
  count_other: '{{count}} szkicu',
  sectionTitle: 'Szkice ({{total}})',
  edited: 'zmieniony {{day}}',
  onDevice: 'W urządzeniu',
  differs: 'Różni się',
  export: 'Eksport CSV',
  defaultTitle: 'Nowy kalendarz',
  copyTitle: '{{title}} (kopia)',
  duplicated: 'Powielono szkic',
  deleted: 'Usunięto „{{title}}”',
  empty: {
    title: 'Brak szkiców',
    message: 'Szkic to kalendarz zapisany w telefonie, gotowy do wgrania do urządzenia.',
  },
  create: {
    title: 'Nowy szkic',
    lessonsHint: 'Dzwonki na cały dzień w kilka chwil',
    import: 'Importuj CSV',
    importHint: 'Z eksportu lub arkusza kalkulacyjnego',
    empty: 'Pusty',
    emptyHint: 'Dodawaj zdarzenia po kolei',
  },
};
