import type { ConfigPlugin } from 'expo/config-plugins';

const withBackup: ConfigPlugin = (config) => config;

export default withBackup;
