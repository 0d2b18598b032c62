import { screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
// eslint-disable-next-line @react-native/no-deep-imports
import styleAttributes from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

const WEB_VALUE =
  /^(fixed|sticky|grid|block|inline.*|inherit|.*\d(r?em|vh|vw|px)|calc\(.*)$/;
const TAKES_CSS = ['boxShadow', 'filter'];

function styleFaults({ style, contentContainerStyle }) {
  return Object.entries(StyleSheet.flatten([style, contentContainerStyle]))
    .filter(
      ([name, value]) =>
        !(name in styleAttributes) ||
        (WEB_VALUE.test(value) && !TAKES_CSS.includes(name)),
    )
    .map(([name, value]) => `a web-only style, ${name}: ${value}`);
}

/** `above` holds the node's ancestors, the nearest first. */
function faultsOf(node, above) {
  if (typeof node === 'string') {
    const isInText = above.some(({ type }) => /Text|TSpan/.test(type));
    return isInText ? [] : [`"${node}" outside Text`];
  }
  const { type, props } = node;
  const modalAt = above.findIndex(parent => parent.type === 'Modal');
  const inWindow = modalAt < 0 ? above : above.slice(0, modalAt);
  const scrollers = parents =>
    parents.filter(parent => parent.type === 'RCTScrollView');
  const checks = {
    'a browser element': /^[a-z]/.test(type),
    'headers that Android drops, since they are not in an array':
      type === 'Image' && !!props.source?.headers,
    'a scroll view inside another that runs the same way':
      type === 'RCTScrollView' &&
      scrollers(inWindow).some(
        parent => !parent.props.horizontal === !props.horizontal,
      ),
    // Touches pass through the scroll views above a modal too.
    'an input whose scroll view spends the next tap on closing the keyboard':
      type === 'TextInput' &&
      scrollers(above).some(parent => !parent.props.keyboardShouldPersistTaps),
    'a control inside another, which VoiceOver cannot reach':
      props.accessible &&
      !!props.onClick &&
      inWindow.some(parent => parent.props.accessible) &&
      !inWindow.some(parent => parent.props['aria-hidden']),
  };
  const label = props['aria-label'] ?? props.accessibilityLabel ?? '';
  return [
    ...Object.keys(checks).filter(fault => checks[fault]),
    ...styleFaults(props),
  ].map(fault => `${type} ${label}: ${fault}`);
}

/** What the browser and Jest's renderer accept of the present screen, and a phone does not. */
export function nativeFaults(): string[] {
  const faults = [];
  const presenters = [];
  function visit(node, above) {
    faults.push(...faultsOf(node, above));
    if (node.type === 'Modal') {
      presenters.push(above.find(({ type }) => type === 'Modal'));
    }
    node.children?.forEach(child => visit(child, [node, ...above]));
  }
  [screen.toJSON() ?? []].flat().forEach(root => visit(root, []));
  if (Platform.OS === 'ios' && new Set(presenters).size < presenters.length) {
    faults.push('two modals side by side, of which iOS shows one');
  }
  return [...new Set(faults)];
}
