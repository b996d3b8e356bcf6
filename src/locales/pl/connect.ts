import type { connect as english } from '../en/connect';
import type { PolishTranslation } from '../types';

export const connect: PolishTranslation<typeof english> = {
  connect: 'Połącz',
  newDevice: 'Nowe urządzenie',
  connecting: 'Łączenie…',
  joining: 'Łączenie z Wi-Fi urządzenia',
  joined: 'Połączono z Wi-Fi urządzenia',
  savedPasswordUsed: 'Użyto zapisanego hasła',
  identifying: 'Rozpoznawanie urządzenia',
  noInternetHint: 'Ta sieć nie ma Internetu. Jeśli telefon zapyta, utrzymaj połączenie.',
  localNetworkHint:
    'Jeśli telefon zapyta, czy Kurant może znajdować urządzenia w sieci lokalnej, wybierz „Pozwalaj”.',
  manual: {
    title: 'Połączenie ręczne',
    passwordHint: 'Dla sieci otwartej zostaw puste.',
    host: 'Adres urządzenia',
    hostHint: 'Zmień tylko wtedy, gdy instrukcja podaje inny.',
    hostError: 'Wpisz adres, np. 192.168.4.1 lub 192.168.4.1:8080.',
    permissionHint:
      'Android wymaga dostępu do lokalizacji, aby aplikacja mogła połączyć się z siecią. Kurant nigdy nie sprawdza Twojego położenia.',
  },
  password: {
    prompt: {
      title: 'Hasło do sieci {{ssid}}',
      message: 'Hasło fabryczne jest zwykle na tabliczce urządzenia lub w instrukcji.',
    },
    failed: {
      title: 'Nie udało się połączyć z siecią {{ssid}}',
      message: 'Sprawdź hasło oraz to, czy urządzenie jest włączone i w zasięgu.',
    },
    savedHint: 'Zostaw puste, aby ponownie użyć zapisanego hasła.',
    useSaved: 'Użyj hasła urządzenia {{name}}',
    useFactory: 'Użyj hasła fabrycznego',
    factoryHint: 'Zadziałało z ostatnim nowym urządzeniem',
    forgot: {
      title: 'Nie pamiętasz hasła?',
      message:
        'Urządzenie nigdy nie ujawnia hasła, więc Kurant nie może go odzyskać.\n\nSpróbuj hasła z tabliczki albo zapytaj instalatora. Z telefonu, który nadal się łączy, można ustawić nowe w zakładce Wi-Fi.\n\nW ostateczności zresetuj urządzenie według instrukcji. Może to skasować jego kalendarze i profile.',
    },
  },
  system: {
    title: 'Połącz w ustawieniach telefonu',
    instead: 'Połącz w ustawieniach telefonu',
    hint: 'Bez dostępu do lokalizacji',
    message: 'Ty wybierasz sieć, a Kurant odnajduje w niej urządzenie.',
    openStep: 'Otwórz Wi-Fi w ustawieniach telefonu',
    chooseStep: 'Wybierz sieć {{ssid}} i wpisz jej hasło',
    choosePrefixStep: 'Wybierz sieć o nazwie zaczynającej się od {{prefixes}}',
    returnStep: 'Wróć do Kuranta',
    open: 'Otwórz ustawienia',
    joined: 'Już połączono',
  },
  openSettings: {
    app: 'Otwórz ustawienia aplikacji',
    wifi: 'Otwórz ustawienia Wi-Fi',
    location: 'Otwórz ustawienia lokalizacji',
  },
  otherDevice: {
    message:
      'Ma inny numer seryjny niż wybrane. Urządzenie mogło zostać wymienione albo dwa mają tę samą nazwę sieci.',
    expected: 'Wybrane',
    actual: 'Odpowiedziało',
    open: 'Otwórz to urządzenie',
  },
  failures: {
    notFound: {
      title: 'Nie znaleziono sieci {{ssid}}',
      message:
        'Sprawdź, czy urządzenie jest włączone i czy nazwa się zgadza, podejdź bliżej i spróbuj ponownie.',
    },
    notJoined: {
      title: 'Telefon nie jest w żadnej sieci Wi-Fi',
      message:
        'Wybierz sieć urządzenia w ustawieniach telefonu i utrzymaj połączenie mimo braku Internetu.',
    },
    noResponse: {
      title: 'Urządzenie przestało odpowiadać',
      message: 'Podejdź bliżej i spróbuj ponownie. Jeśli to nie pomoże, wyłącz i włącz urządzenie.',
    },
    unsupported: {
      title: 'Nieobsługiwane urządzenie',
      message:
        'Pod adresem {{host}} nie zgłosił się zgodny sterownik ani zegar, więc nic więcej nie wysłano. Sprawdź sieć i adres. Dopiero co włączone urządzenie może potrzebować minuty.',
    },
    permission: {
      title: 'Telefon nie zezwolił na połączenie',
      message: 'Spróbuj ponownie lub wybierz sieć w ustawieniach telefonu.',
    },
    otherDevice: {
      title: 'Odpowiedziało inne urządzenie',
      message:
        'Ma inny numer seryjny niż otwarte urządzenie, więc nic do niego nie wysłano. Stań bliżej właściwego i spróbuj ponownie.',
    },
    localNetwork: {
      title: 'Brak łączności z urządzeniem',
      message:
        'Sprawdź w ustawieniach, czy Kurant ma włączoną opcję Sieć lokalna i czy telefon jest w sieci Wi-Fi urządzenia.',
    },
    permissionDenied: {
      title: 'Potrzebny dostęp do lokalizacji',
      message:
        'Bez tego uprawnienia Android nie pozwala aplikacji wyszukiwać sieci Wi-Fi ani się z nimi łączyć. Kurant nigdy nie sprawdza Twojego położenia. Zezwól albo wybierz sieć w ustawieniach telefonu.',
    },
    permissionBlocked: {
      title: 'Dostęp do lokalizacji jest zablokowany',
      message:
        'Android nie zapyta ponownie. Aby wyszukiwać urządzenia i łączyć się z nimi, zezwól na dostęp do lokalizacji w uprawnieniach aplikacji.',
    },
    approximateLocation: {
      title: 'Potrzebna dokładna lokalizacja',
      message:
        'Przy przybliżonej lokalizacji Android ukrywa sieci Wi-Fi. Włącz „Używaj dokładnej lokalizacji” w uprawnieniach aplikacji.',
    },
    locationOff: {
      title: 'Lokalizacja jest wyłączona',
      message:
        'Gdy lokalizacja jest wyłączona, Android ukrywa sieci Wi-Fi przed aplikacjami. Włącz ją i wróć tutaj.',
    },
    wifiOff: {
      title: 'Wi-Fi jest wyłączone',
      message: 'Kurant łączy się z urządzeniem przez jego własną sieć. Włącz Wi-Fi i wróć tutaj.',
    },
    joinDeclined: {
      title: 'Anulowano łączenie',
      message: 'Spróbuj ponownie i zgódź się, gdy telefon zapyta o połączenie z siecią.',
    },
    moduleMissing: {
      title: 'Ta wersja nie steruje Wi-Fi',
      message: 'Zainstaluj pełną aplikację Kurant albo wybierz sieć w ustawieniach telefonu.',
    },
  },
  failedWrite: {
    device: 'Połączono, ale nie udało się zapisać urządzenia. Zwolnij miejsce w telefonie.',
    password:
      'Połączono, ale nie udało się zapisać hasła. Następnym razem trzeba je będzie wpisać.',
  },
};
