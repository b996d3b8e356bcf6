export const formats = {
  today: 'today',
  tomorrow: 'tomorrow',
  yesterday: 'yesterday',
  daysAgo_one: '{{count}} day ago',
  daysAgo_other: '{{count}} days ago',
  everyDay: 'Every day',
  weekdays: { narrow: 'Mo Tu We Th Fr Sa Su', short: 'Mon Tue Wed Thu Fri Sat Sun' },
  actions: { ring: 'Ring', pulse: 'Pulse', on: 'On', off: 'Off', toggle: 'Toggle' },
};
