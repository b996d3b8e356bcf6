const { withGradleProperties } = require('expo/config-plugins');

// Android's default of 6 MB would be filled by the logs and backups of about a hundred devices.
const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' };

module.exports = function withStorageLimit(config) {
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: [...gradleConfig.modResults.filter(({ key }) => key !== PROPERTY.key), PROPERTY],
  }));
};
