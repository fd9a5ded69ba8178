import { type ExpoConfig, getConfig } from 'expo/config';
import path from 'node:path';

const releaseConfig = getConfig(path.dirname(__dirname), { skipPlugins: true }).exp;
const { name, slug, scheme, version, userInterfaceStyle } = releaseConfig;

// Native settings are absent on purpose: every binary is built from the repository root.
const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/images/favicon.png' },
};

export default config;
