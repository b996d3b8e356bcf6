export const devices = {
  pickerTitle: 'Choose a device',
  scan: 'Scan',
  connectManually: 'Connect manually',
  empty: {
    title: 'No devices yet.\nScan or connect manually.',
    message: "Switch the controller on and stand close to it. You don't need the Internet.",
  },
  saved: 'Saved devices ({{total}})',
  search: 'Search devices',
  noMatch: 'No saved device matches “{{query}}”.',
  lastConnected: 'Connected {{day}}, {{time}}',
  passwordSaved: 'Password saved',
  inRange: 'In range',
  openOffline: 'Open offline',
  onThisPhone: 'On this phone',
  nearby: 'Nearby',
  nearbyCount: 'Nearby ({{total}})',
  signal: { strong: 'Strong signal', fair: 'Fair signal', weak: 'Weak signal' },
  sharedSsid_one: '{{count}} device uses this name.',
  sharedSsid_other: '{{count}} devices use this name. Stand next to the one you want.',
  prefixSeparator: ' or ',
  noScan:
    "This phone doesn't let apps scan, so look in its Wi-Fi settings for a network whose name starts with {{prefixes}}.",
  noneFound: {
    title: 'No new devices found',
    message:
      'Kurant looks for networks that start with {{prefixes}}. Check that the device is on, move closer and scan again.',
  },
  cachedScan:
    'The phone limits how often apps can scan, so these are its latest results. Scan again in two minutes.',
  scanFailed: "The phone couldn't scan. Scan again, or connect manually.",
  permission: {
    title: 'Allow Kurant to find devices',
    message:
      'Android shows Wi-Fi networks only to apps with access to precise location and nearby devices. Kurant never reads your position.',
  },
  forget: {
    action: 'Forget password',
    title: 'Forget the password of {{name}}?',
    warning:
      "A device never reveals its password. Make sure that you have it written down, or you won't be able to connect again.",
    confirm: 'Forget',
    done: 'Password forgotten',
  },
  delete: {
    title: 'Delete {{name}}?',
    message:
      'Its password, profiles and command log are removed from this phone. Drafts and backups stay, and nothing changes on the device.',
    done: '{{name}} deleted',
  },
  unreadable: {
    title_one: "{{count}} saved item can't be read",
    title_other: "{{count}} saved items can't be read",
    message:
      'The data is damaged or comes from a newer version of Kurant. It has been left untouched, so updating the app may bring it back.',
    action: 'Delete unreadable data',
    confirmTitle: 'Delete unreadable data?',
    confirmMessage: 'No later version will be able to bring it back. Everything else stays.',
  },
};
