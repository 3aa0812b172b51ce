import { screen } from '@testing-library/react-native';

import { STACK_SCREENS } from '../../src/navigation/stack-screens';
import { USER_VALUES } from '../backup-fixtures';
import { renderApp } from '../render-app';

const TAB_LINKS = ['', 'adhkar', 'quran', 'prayer', 'more'];
const LINK_PARAMETERS = {
  categoryId: 'morning',
  surah: '67',
  ayah: '1',
  reciterId: 'husary',
  prayer: 'asr',
  timestamp: '1799499180000',
};

const stackLinks = Object.values(STACK_SCREENS)
  .flatMap(({ link }) => link?.path ?? link ?? [])
  .map((path) => path.replace(/:(\w+)\??/g, (_match, name) => LINK_PARAMETERS[name]));

const getText = (node) => (typeof node === 'string' ? node : node.children.map(getText).join(''));
const getLabel = (node) => node.props['aria-label'] ?? node.props.accessibilityLabel ?? getText(node);

/** Returns what a screen reader lacks for each control in the tree of `node`. */
function listFaults(node, isInAccessibleGroup = false): string[] {
  if (typeof node === 'string' || node.props['aria-hidden']) return [];
  const {
    accessible,
    role = node.props.accessibilityRole,
    accessibilityState,
    onResponderGrant,
  } = node.props;
  const isPressable = node.type === 'View' && accessible && onResponderGrant !== undefined;

  const faults = [];
  if (isPressable && role === undefined) faults.push(`No role: "${getLabel(node)}"`);
  if ((isPressable || node.type === 'TextInput') && getLabel(node).trim() === '')
    faults.push(`No label: ${role ?? node.type}`);
  if (/^(radio|switch|checkbox)$/.test(role) && accessibilityState?.checked === undefined)
    faults.push(`No state: "${getLabel(node)}"`);
  // VoiceOver treats an accessible view as one element.
  if (isPressable && isInAccessibleGroup) faults.push(`Unreachable: "${getLabel(node)}"`);
  return [
    ...faults,
    ...node.children.flatMap((child) => listFaults(child, isInAccessibleGroup || accessible)),
  ];
}

it.each([...TAB_LINKS, ...stackLinks])(
  'gives each control of the screen at "%s" a role, a label and a state',
  async (link) => {
    await renderApp({ link, storedValues: USER_VALUES });

    expect(screen.queryByText('Something went wrong')).toBeNull();
    expect(listFaults(screen.root)).toEqual([]);
  },
);
