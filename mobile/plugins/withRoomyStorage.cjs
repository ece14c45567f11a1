const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Raises Android's 6 MB cap on AsyncStorage, which holds the whole local copy. */
module.exports = function withRoomyStorage(config) {
  return withGradleProperties(config, (project) => {
    const others = project.modResults.filter((property) => property.key !== KEY);
    project.modResults = [...others, { type: 'property', key: KEY, value: '1024' }];
    return project;
  });
};
