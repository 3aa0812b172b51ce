import type { ConfigPlugin } from 'expo/config-plugins';

const withMedia: ConfigPlugin = (config) => config;

export default withMedia;
