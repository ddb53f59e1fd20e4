import configPlugins from 'expo/config-plugins.js';

/** Removes the entitlement that expo-notifications adds. Local notifications do not need it. */
export default function withoutPushEntitlement(config) {
  return configPlugins.withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}
