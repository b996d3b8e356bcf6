export const connect = {
  connect: 'Connect',
  newDevice: 'New device',
  connecting: 'Connecting…',
  joining: "Joining the device's Wi-Fi",
  joined: "Joined the device's Wi-Fi",
  savedPasswordUsed: 'Saved password used',
  identifying: 'Identifying the device',
  noInternetHint: 'This network has no Internet. If your phone asks, choose to stay connected.',
  localNetworkHint:
    'If your phone asks whether Kurant may find devices on the local network, choose Allow.',
  manual: {
    title: 'Manual connect',
    passwordHint: 'Leave empty for an open network.',
    host: 'Device address',
    hostHint: "Change it only if the device's manual says so.",
    hostError: 'Enter an address such as 192.168.4.1 or 192.168.4.1:8080.',
    permissionHint:
      'Android asks for location access before an app joins a network. Kurant never reads your position.',
  },
  password: {
    prompt: {
      title: 'Password for {{ssid}}',
      message: "The factory password is usually on the device's label or in its manual.",
    },
    failed: {
      title: "Couldn't join {{ssid}}",
      message: 'Check the password, and that the device is switched on and in range.',
    },
    savedHint: 'Leave empty to try the saved password again.',
    useSaved: 'Use the password of {{name}}',
    useFactory: 'Use the factory password',
    factoryHint: 'It worked on the last new device',
    forgot: {
      title: 'Forgot the password?',
      message:
        "A device never reveals its password, so Kurant can't recover it.\n\nTry the one on the label, or ask whoever installed the device. A phone that still connects can set a new one in Wi-Fi setup.\n\nOtherwise, reset the device as its manual describes. That may erase its calendars and profiles.",
    },
  },
  system: {
    title: 'Join in phone settings',
    instead: 'Join in phone settings instead',
    hint: 'Needs no location access',
    message: 'You choose the network, and Kurant finds the device on it.',
    openStep: "Open Wi-Fi in the phone's settings",
    chooseStep: 'Choose {{ssid}} and enter its password',
    choosePrefixStep: 'Choose the network that starts with {{prefixes}}',
    returnStep: 'Come back to Kurant',
    open: 'Open settings',
    joined: "I've joined",
  },
  openSettings: {
    app: 'Open app settings',
    wifi: 'Open Wi-Fi settings',
    location: 'Open Location settings',
  },
  otherDevice: {
    message:
      "Its serial number isn't the one you chose. The device may have been replaced, or two may share a network name.",
    expected: 'You chose',
    actual: 'Answered',
    open: 'Open this device',
  },
  failures: {
    notFound: {
      title: "Couldn't find {{ssid}}",
      message:
        'Check that the device is switched on and that the name is right, then move closer and try again.',
    },
    notJoined: {
      title: "The phone isn't on a Wi-Fi network",
      message:
        "Join the device's network in the phone's settings, and stay connected although it has no Internet.",
    },
    noResponse: {
      title: 'The device stopped answering',
      message: "Move closer and try again. If that doesn't help, switch the device off and on.",
    },
    unsupported: {
      title: 'Not a supported device',
      message:
        'Nothing at {{host}} identified itself as a compatible controller or clock, so nothing else was sent. Check the network and the address. A device that has just been switched on may need a minute.',
    },
    permission: {
      title: "The phone didn't allow the connection",
      message: "Try again, or join the network in the phone's settings.",
    },
    otherDevice: {
      title: 'A different device answered',
      message:
        "Its serial number isn't that of the device you have open, so nothing was sent to it. Stand closer to the right one and try again.",
    },
    localNetwork: {
      title: "Couldn't reach the device",
      message:
        "Check that Local Network is switched on for Kurant in the phone's settings, and that the phone is on the device's Wi-Fi.",
    },
    permissionDenied: {
      title: 'Location access is needed',
      message:
        "Android lets an app find and join Wi-Fi networks only with this permission. Kurant never reads your position. Allow it, or join the network in the phone's settings.",
    },
    permissionBlocked: {
      title: 'Location access is blocked',
      message:
        "Android won't ask again. To find and join devices from Kurant, allow Location under Permissions in the app's settings.",
    },
    approximateLocation: {
      title: 'Precise location is needed',
      message:
        "With approximate location, Android hides Wi-Fi networks from apps. Switch on “Use precise location” in the app's permissions.",
    },
    locationOff: {
      title: 'Location is switched off',
      message:
        'Android hides Wi-Fi networks from apps while Location is off. Switch it on and come back.',
    },
    wifiOff: {
      title: 'Wi-Fi is switched off',
      message: 'Kurant reaches a device over its own Wi-Fi network. Switch Wi-Fi on and come back.',
    },
    joinDeclined: {
      title: 'Joining was cancelled',
      message: 'Try again, and choose Join when the phone asks.',
    },
    moduleMissing: {
      title: "This build can't control Wi-Fi",
      message:
        "Install the full Kurant app to scan and join from here, or join the network in the phone's settings.",
    },
  },
  failedWrite: {
    device: "Connected, but the device couldn't be saved. Free up some space on this phone.",
    password: "Connected, but the password couldn't be saved. You'll be asked for it next time.",
  },
};
