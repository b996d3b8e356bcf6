import type { formats as english } from '../en/formats';
import type { PolishTranslation } from '../types';

export const formats: PolishTranslation<typeof english> = {
  today: 'dziś',
  tomorrow: 'jutro',
  yesterday: 'wczoraj',
  daysAgo_one: '{{count}} dzień temu',
  daysAgo_few: '{{count}} dni temu',
  daysAgo_many: '{{count}} dni temu',
  daysAgo_other: '{{count}} dnia temu',
  everyDay: 'Codziennie',
  weekdays: { narrow: 'Pn Wt Śr Cz Pt So Nd', short: 'Pn Wt Śr Czw Pt Sob Nd' },
  actions: { ring: 'Dzwonek', pulse: 'Impuls', on: 'Włącz', off: 'Wyłącz', toggle: 'Przełącz' },
};
