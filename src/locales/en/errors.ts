export const errors = {
  device: {
    rejected: 'Device rejected the setting',
    timeout: "The device didn't answer, so it isn't known whether this took effect.",
    network: "The link dropped, so it isn't known whether this took effect.",
    invalidResponse: "The answer was unreadable, so it isn't known whether this took effect.",
    conflict: 'A different device answered, or another phone is using this one. Nothing changed.',
    notSent: 'Not sent: the device is no longer connected.',
  },
  storage: {
    unavailable: "Couldn't save on this phone. Free up some space and try again.",
    unreadable:
      "Not saved: it would replace data that this version can't read. See the notice on the device list.",
    secureStorage: "The phone's secure storage isn't available. Unlock the phone and try again.",
  },
  unconfirmed: "The device accepted it, but reading it back failed, so the result isn't known.",
  draftLimit: 'A draft holds at most {{limit}} events.',
  readFailed: "Couldn't read from the device. Move closer to it and try again.",
  loadFailed: "Couldn't open what is saved on this phone. Nothing was changed.",
  unexpected: "That didn't work. Try again.",
  crash: {
    title: 'Something went wrong',
    message: 'Your saved devices, drafts and backups are safe.',
    action: 'Back to devices',
  },
  startup: {
    title: "Couldn't open your saved data",
    message: 'Nothing was changed. Free up some space on the phone and try again.',
  },
};
