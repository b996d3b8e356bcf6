export const commandLog = {
  title: 'Command log',
  share: 'Share as text',
  empty: {
    title: 'No commands yet',
    message: 'The last 100 commands sent to this device appear here, without passwords.',
  },
  results: { ok: 'OK', error: 'Error', timeout: 'No answer' },
};
