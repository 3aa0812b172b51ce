import type { ConfigPlugin } from 'expo/config-plugins';

const withAppearance: ConfigPlugin = (config) => config;

export default withAppearance;
