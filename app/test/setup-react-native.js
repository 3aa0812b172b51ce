/* global jest */
// react-native-gesture-handler 3.3 calls getUIRuntimeHolder, which only the worklets mock implements.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// jest.spyOn cannot replace an export that SWC compiled, so these two modules are writable copies.
jest.mock('react-native/Libraries/ReactNative/AppRegistryImpl', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/AppRegistryImpl'),
}));
jest.mock('react-native/Libraries/Utilities/Appearance', () => ({
  ...jest.requireActual('react-native/Libraries/Utilities/Appearance'),
}));

// The preset's Modal never calls onDismiss, which iOS does after hiding it.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { Component, createElement } = require('react');
  class Modal extends Component {
    componentDidUpdate(previousProps) {
      if (previousProps.visible && !this.props.visible) this.props.onDismiss?.();
    }

    render() {
      return this.props.visible ? createElement('Modal', this.props) : null;
    }
  }
  return { __esModule: true, default: Modal };
});

// No query reads a drawing, and its shapes would be a third of the components on a screen.
jest.mock('react-native-svg', () => {
  const shapeNames = ['Circle', 'Ellipse', 'G', 'Line', 'Path', 'Polygon', 'Polyline', 'Rect', 'Svg'];
  const paintNames = ['ClipPath', 'Defs', 'LinearGradient', 'Mask', 'Pattern', 'RadialGradient', 'Stop'];
  const hostComponents = Object.fromEntries([...shapeNames, ...paintNames].map((name) => [name, name]));
  return { __esModule: true, default: 'Svg', ...hostComponents };
});

// The preset's version is a jest.fn, which would record each of React's many calls.
performance.now = Date.now;

require('@shopify/flash-list/jestSetup');

// These set their state from a timer after they mount, which no test can wrap in act().
const TIMER_COMPONENT_NAMES = ['BottomTabView', 'DoubleTapGuard'];
const logError = console.error;
console.error = (message, ...values) => {
  if (!(TIMER_COMPONENT_NAMES.includes(values[0]) && message.includes('act(...)')))
    logError(message, ...values);
};

// react-native-sortables 1.10 passes dependency arrays for the web. Reanimated 4.7 ignores them and warns.
const logWarning = console.warn;
console.warn = (message, ...values) => {
  if (!String(message).startsWith('[Reanimated] Dependencies should only')) logWarning(message, ...values);
};
