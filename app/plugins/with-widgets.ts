import type { ConfigPlugin } from 'expo/config-plugins';

const withWidgets: ConfigPlugin = (config) => config;

export default withWidgets;
