const { withEntitlementsPlist } = require("expo/config-plugins");

/** Takes out the push entitlement that expo-notifications adds. List it before that one: the first listed runs last. */
module.exports = (config) =>
  withEntitlementsPlist(config, (changed) => {
    delete changed.modResults["aps-environment"];
    return changed;
  });
