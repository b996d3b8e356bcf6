import type { commandLog as english } from '../en/commandLog';
import type { PolishTranslation } from '../types';

export const commandLog: PolishTranslation<typeof english> = {
  title: 'Dziennik poleceń',
  share: 'Udostępnij jako tekst',
  empty: {
    title: 'Brak poleceń',
    message: 'Tu pojawi się 100 ostatnich poleceń wysłanych do urządzenia, bez haseł.',
  },
  results: { ok: 'OK', error: 'Błąd', timeout: 'Brak odpowiedzi' },
};
