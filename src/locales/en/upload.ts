export const upload = {
  action: 'Upload',
  progressTitle: 'Uploading to Calendar {{slot}}',
  stages: {
    sending: 'Sending the events. Stay close to the device.',
    committing: 'Saving on the device. This can no longer be cancelled.',
    verifying: 'Reading the calendar back. This can no longer be cancelled.',
  },
  noCalendar: {
    title: '{{name}} has no calendar',
    message: 'Disconnect and choose another device for this draft.',
  },
  blocked: {
    limitTitle: 'Too many events',
    invalidTitle_one: 'Fix {{count}} event first',
    invalidTitle_other: 'Fix {{count}} events first',
    subtitle: 'Nothing was sent to {{name}}.',
    limit: '{{eventCount}} of {{limit}} allowed',
    limitHint_one: 'Delete {{count}} event and upload again.',
    limitHint_other: 'Delete {{count}} events and upload again.',
  },
  review: {
    title: 'Replace Calendar {{slot}}?',
    emptyTitle: 'Upload to Calendar {{slot}}?',
    confirm_one: 'Upload {{count}} event',
    confirm_other: 'Upload {{count}} events',
    unchanged_one: '{{count}} event stays the same',
    unchanged_other: '{{count}} events stay the same',
    comparing: 'Comparing with the device',
    otherSlot: 'This draft was last meant for Calendar {{slot}}.',
    unreadable:
      "This device can't show what its calendar holds. Every event in it will be replaced.",
    sharedOutputs: 'Calendar {{slot}} also drives {{outputs}}. Both calendars will run.',
  },
  diff: {
    added: 'Added',
    removed: 'Removed',
    moved: 'Moved from {{before}} to {{after}}',
    renamed: 'Renamed from “{{before}}”',
    changed: '{{after}} instead of {{before}}',
    none: 'No changes',
    noneHint: 'The device already holds these events.',
  },
  causes: {
    rejected: 'Device rejected the setting.',
    timeout: 'The device stopped answering.',
    network: 'The link dropped.',
    invalidResponse: "The device's answer was unreadable.",
    conflict: 'A different device answered, or another phone is using this one.',
    notSent: 'The device is no longer connected.',
  },
  results: {
    verified: {
      title: 'Uploaded and verified',
      message: 'Calendar {{slot}} was read back and matches the draft: {{events}}.',
    },
    sent: {
      title: 'Calendar sent',
      message:
        "The device accepted {{events}} for Calendar {{slot}}. It can't read them back for a check.",
    },
    cancelled: {
      title: 'Upload cancelled',
      message: 'Calendar {{slot}} still holds its old events.',
    },
    unconfirmed: {
      title: 'Upload unconfirmed',
      message:
        "Every event was sent, but the result couldn't be confirmed. Calendar {{slot}} holds either its old events or the new ones. Upload again to be sure.",
    },
    mismatch: {
      title: 'The device holds something else',
      message:
        "Calendar {{slot}} doesn't match the draft. Sent: {{events}}. Read back: {{actualEvents}}.",
    },
    incomplete: {
      title: 'Upload incomplete at event {{eventNumber}}',
      message:
        "Your draft and the device's calendar are unchanged. The next attempt sends every event again.",
    },
    failed: {
      title: 'Calendar not saved',
      message: 'Calendar {{slot}} still holds its old events, and your draft is unchanged.',
    },
  },
};
