export const slots = {
  label: 'Calendar on the device',
  emptyOption: 'empty',
  usage: '{{eventCount}} of {{limit}} events',
  reading: 'Reading…',
  clearing: 'Clearing…',
  unknown: 'Pull down to read what it holds.',
  offline: 'Connect to see what it holds.',
  unreadable: "This device can't show what it holds.",
  copy: 'Copy to a draft',
  clear: {
    action: 'Clear this calendar',
    hint: 'Silences it, for example for the holidays',
    alreadyEmpty: 'It is already empty',
    title: 'Clear Calendar {{slot}}?',
    message:
      "Its events are kept as a draft first. The device won't switch back by itself: upload the draft when you want them to run again.",
    unreadableMessage:
      "This device can't show its events, so they will be lost unless you already have them in a draft. It won't switch back by itself.",
    confirm: 'Clear',
    done: 'Calendar {{slot}} cleared',
    failed: "Calendar {{slot}} wasn't cleared and still runs. Try again.",
    unconfirmed:
      "The device didn't confirm, so Calendar {{slot}} may still run. Clear it again to be sure.",
  },
  cleared: {
    title: 'Calendar {{slot}} is empty',
    message: 'It stays silent until you upload a draft.',
    draftMessage: 'It stays silent until you upload “{{title}}” again.',
    action: 'Upload it again',
  },
};
