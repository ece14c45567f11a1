const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Takes back the push entitlement that expo-notifications adds. Local notifications need none, and
 * a free Apple account can't sign with it. Plugins run last to first, so list this one first.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (project) => {
    delete project.modResults['aps-environment'];
    return project;
  });
};
