export const status = {
  title: 'Status',
  timeLabel: 'Controller time',
  timeLabelWithHands: 'Controller time (not the hands)',
  noTime: 'No time yet',
  estimated: 'From the last reading',
  uptime: 'Uptime',
  firmware: 'Firmware',
  errorCount: 'Errors',
  difference: {
    none: 'Matches phone',
    ahead: '{{interval}} ahead of phone',
    behind: '{{interval}} behind phone',
  },
  warning: {
    noTime: 'The device has no time yet',
    ahead: 'The device is {{interval}} ahead of this phone',
    behind: 'The device is {{interval}} behind this phone',
    eventsStopped: "Events can't run without it.",
    eventsOffset: "Events run by the device's time.",
  },
  advice: {
    setTime: "If this phone's time is right, set the device from it.",
    waitForGps:
      'The time comes from GPS. Check that the antenna has a clear view of the sky, and refresh in a few minutes.',
    checkZone:
      "This looks like another time zone. Check the device's time zone and daylight saving first.",
    fixedZone:
      "This firmware has no time zone setting and seems to run in another zone, such as UTC. If so, setting the time won't remove the difference: allow for it in event times.",
  },
  setTime: {
    action: 'Set from phone',
    question: 'Set the time from this phone?',
    consequence:
      'The device switches to the new time at once, in its own time zone. An event that is due around now may be skipped or repeated.',
    confirm: 'Set time',
    verified: 'Time set from this phone',
    sent: "Time sent. This firmware can't confirm that it is right.",
    stillNoTime: 'The device accepted the time but still has none.',
    mismatch: 'The device accepted the time but shows {{actual}} instead of {{expected}}.',
  },
  counters: {
    title: 'Error counters',
    empty: 'This device reports no counters',
    types: {
      powerFailure: 'Power failures',
      gpsSignalLost: 'GPS signal losses',
      lineOpen: 'Clock line breaks',
      overcurrent: 'Overloads',
      watchdogReset: 'Automatic restarts',
    },
  },
  reset: {
    action: 'Reset counters',
    offline: 'Connect to the device to reset the counters.',
    question: 'Reset the error counters?',
    consequence: "Every counter on the device goes back to 0. This can't be undone.",
    confirm: 'Reset',
    verified: 'Counters reset',
    mismatch_one: 'The device accepted the reset but still counts {{count}} error.',
    mismatch_other: 'The device accepted the reset but still counts {{count}} errors.',
  },
};
