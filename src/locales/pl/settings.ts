import type { settings as english } from '../en/settings';
import type { PolishTranslation } from '../types';

export const settings: PolishTranslation<typeof english> = {
  title: 'Ustawienia',
  prefixes: {
    title: 'Nazwy sieci',
    hint: 'Wyszukiwanie pokazuje sieci, których nazwy tak się zaczynają. Wielkość liter nie ma znaczenia.',
    add: 'Dodaj',
    dialogTitle: 'Dodaj nazwę sieci',
    label: 'Początek nazwy',
    duplicate: 'Taka pozycja już jest na liście.',
    remove: 'Usuń {{prefix}}',
    removed: 'Usunięto {{prefix}}',
  },
  privacy: 'Prywatność i dane',
  trust: {
    title: 'Tylko w zaufanych sieciach',
    message:
      'Kurant komunikuje się z urządzeniami przez nieszyfrowane HTTP, więc używaj go tylko we własnej, chronionej hasłem sieci urządzenia. Nic nie trafia do Internetu.',
  },
  forgetPasswords: {
    title: 'Zapomnij wszystkie hasła',
    question: 'Zapomnieć wszystkie hasła?',
    message:
      'Urządzenie nigdy nie ujawnia swojego hasła. Upewnij się, że masz wszystkie zanotowane, bo bez nich już się nie połączysz.',
    confirm: 'Zapomnij',
    done: 'Usunięto wszystkie hasła z telefonu',
  },
  deleteData: {
    title: 'Usuń wszystkie dane',
    question: 'Usunąć wszystkie dane?',
    message:
      'Wszystkie urządzenia, profile, szkice, kopie i hasła znikną z telefonu bezpowrotnie. W samych urządzeniach nic się nie zmieni.\n\nUrządzenie nigdy nie ujawnia hasła, więc upewnij się, że masz wszystkie zanotowane.',
    confirm: 'Usuń wszystko',
    done: 'Usunięto wszystkie dane',
  },
  about: 'O aplikacji',
  language: 'Język',
  languageHint: 'Zgodny z językiem telefonu',
  languageName: 'Polski',
  version: 'Wersja',
};
