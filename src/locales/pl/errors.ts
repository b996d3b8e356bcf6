import type { errors as english } from '../en/errors';
import type { PolishTranslation } from '../types';

export const errors: PolishTranslation<typeof english> = {
  device: {
    rejected: 'Urządzenie odrzuciło ustawienie',
    timeout: 'Urządzenie nie odpowiedziało, więc nie wiadomo, czy wykonało polecenie.',
    network: 'Połączenie zostało zerwane, więc nie wiadomo, czy polecenie zadziałało.',
    invalidResponse: 'Odpowiedź była nieczytelna, więc nie wiadomo, czy polecenie zadziałało.',
    conflict: 'Odpowiedziało inne urządzenie albo z tego korzysta inny telefon. Nic nie zmieniono.',
    notSent: 'Nie wysłano: nie ma już połączenia z urządzeniem.',
  },
  storage: {
    unavailable: 'Nie udało się zapisać w telefonie. Zwolnij trochę miejsca i spróbuj ponownie.',
    unreadable:
      'Nie zapisano, aby nie nadpisać danych, których ta wersja nie odczytuje. Zobacz komunikat na liście urządzeń.',
    secureStorage: 'Bezpieczna pamięć telefonu jest niedostępna. Odblokuj go i spróbuj ponownie.',
  },
  unconfirmed: 'Urządzenie przyjęło zmianę, ale odczyt się nie udał, więc wynik nie jest znany.',
  draftLimit: 'Szkic mieści najwyżej {{limit}} zdarzeń.',
  readFailed: 'Nie udało się odczytać danych z urządzenia. Podejdź bliżej i spróbuj ponownie.',
  loadFailed: 'Nie udało się otworzyć danych zapisanych w telefonie. Nic nie zostało zmienione.',
  unexpected: 'Nie udało się. Spróbuj ponownie.',
  crash: {
    title: 'Coś poszło nie tak',
    message: 'Zapisane urządzenia, szkice i kopie są bezpieczne.',
    action: 'Wróć do urządzeń',
  },
  startup: {
    title: 'Nie udało się otworzyć zapisanych danych',
    message: 'Nic nie zostało zmienione. Zwolnij trochę miejsca w telefonie i spróbuj ponownie.',
  },
};
