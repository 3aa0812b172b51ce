import type { ConfigPlugin } from 'expo/config-plugins';

const withAlerts: ConfigPlugin = (config) => config;

export default withAlerts;
