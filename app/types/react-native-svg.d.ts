import 'react-native-svg';

declare module 'react-native-svg' {
  // Single Phosphor icons are imported as TypeScript source, which passes this prop.
  interface SvgProps {
    className?: string;
  }
}
