const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications and expo-widgets add the push entitlement, but every notification is local. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
