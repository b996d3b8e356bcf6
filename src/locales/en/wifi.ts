export const wifi = {
  currentTitle: "Device's Wi-Fi network",
  passwordSet: 'Password set',
  noPassword: 'No password',
  changeTitle: 'Change name or password',
  secured: 'With a password',
  open: 'Open network',
  newPassword: 'New password',
  keepPasswordHint: 'Leave empty to keep the current password.',
  requiredPasswordHint: 'Enter a new password, or the current one to keep it.',
  prefixHint: "Scan on other phones won't find this name: it looks for {{prefixes}}.",
  linkWarning: 'The link will drop. You will need to reconnect with the new name and password.',
  noChanges: 'Change the name or the password first.',
  confirm: {
    secured: {
      title: "Change the device's Wi-Fi?",
      message:
        'Its network restarts as {{ssid}}. A device never reveals its password, so keep a note of it.',
      action: 'Change',
    },
    open: {
      title: 'Leave the network open?',
      message:
        'Anyone in range of {{ssid}} will be able to switch its outputs and change its settings.',
      action: 'Make it open',
    },
  },
  sent: {
    title: 'New Wi-Fi settings sent',
    message: 'The device is restarting its network as {{ssid}}. Give it a few seconds.',
  },
  unconfirmed: {
    title: 'Sent, but not confirmed',
    message:
      'The link dropped before the device answered, which is common. Reconnect tries {{ssid}} with the new password first, and then the old settings.',
  },
};
