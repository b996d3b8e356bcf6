export const settings = {
  title: 'Settings',
  prefixes: {
    title: 'Network names',
    hint: 'Scan lists the networks whose names start like this, in any letter case.',
    add: 'Add',
    dialogTitle: 'Add a network name',
    label: 'Name starts with',
    duplicate: 'That one is already on the list.',
    remove: 'Remove {{prefix}}',
    removed: '{{prefix}} removed',
  },
  privacy: 'Privacy and data',
  trust: {
    title: 'Use trusted networks only',
    message:
      "Kurant talks to devices over plain, unencrypted HTTP, so use it only on a device's own network, protected by a password. Nothing is sent to the Internet.",
  },
  forgetPasswords: {
    title: 'Forget all saved passwords',
    question: 'Forget all saved passwords?',
    message:
      "A device never reveals its password. Make sure that you have each one written down, or you won't be able to connect again.",
    confirm: 'Forget all',
    done: 'All passwords forgotten',
  },
  deleteData: {
    title: 'Delete all local data',
    question: 'Delete all local data?',
    message:
      'Every device, profile, draft, backup and password is removed from this phone for good. Nothing changes on the devices.\n\nA device never reveals its password, so make sure that you have each one written down.',
    confirm: 'Delete everything',
    done: 'All local data deleted',
  },
  about: 'About',
  language: 'Language',
  languageHint: "Follows the phone's language",
  languageName: 'English',
  version: 'Version',
};
