export const workspace = {
  subtitle: '{{model}} · firmware {{firmware}}',
  disconnect: 'Disconnect',
  reconnect: 'Reconnect',
  sendToDevice: 'Send to device',
  connectToSend: 'Connect to the device to send.',
  needsConnection: 'Needs a connection',
  status: {
    idle: 'Offline',
    joining: 'Connecting…',
    probing: 'Connecting…',
    connected: 'Connected',
    lost: 'Reconnecting…',
    failed: 'Not connected',
  },
  banner: {
    idle: 'Edits stay on this phone until you send them.',
    lost: 'The link dropped. Trying again…',
    failed: 'The device stopped answering. Your edits are kept.',
  },
  tabs: {
    wifi: 'Wi-Fi setup',
    profiles: 'Profiles',
    calendar: 'Calendar',
    remote: 'Remote control',
    config: 'Configuration',
  },
  shortTabs: {
    wifi: 'Wi-Fi',
    profiles: 'Profiles',
    calendar: 'Calendar',
    remote: 'Remote',
    config: 'Config',
  },
  noTabs: {
    title: 'Nothing to configure',
    message:
      "This firmware reports no feature that Kurant can set. Ask the device's maker about an update.",
  },
};
