import { cp } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

// A network security configuration overrides `usesCleartextTraffic`, so the debug source sets need
// their own to reach Metro and the development servers.
const SOURCE_FILES_BY_DESTINATION = {
  'main/res/xml/data_extraction_rules.xml': 'data_extraction_rules.xml',
  'main/res/xml/network_security_config.xml': 'network_security_config.xml',
  'debug/res/xml/network_security_config.xml': 'network_security_config_debug.xml',
  'debugOptimized/res/xml/network_security_config.xml': 'network_security_config_debug.xml',
};

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      for (const [destination, sourceFile] of Object.entries(SOURCE_FILES_BY_DESTINATION)) {
        await cp(
          path.join(projectRoot, 'plugins/resources', sourceFile),
          path.join(platformProjectRoot, 'app/src', destination),
        );
      }
      return modConfig;
    },
  ]);

const withRuleReferences: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    application.$['android:networkSecurityConfig'] = '@xml/network_security_config';
    return modConfig;
  });

/** Excludes the app's data from backups, and trusts user-installed certificate authorities. */
const withAndroidSecurityRules: ConfigPlugin = (config) =>
  withRuleReferences(withRuleFiles(config));

export default withAndroidSecurityRules;
