import { StyleSheet } from 'react-native';

const TEXT = ['Text', 'TextInput', 'RNSVGText', 'RNSVGTSpan'];
const scrollsDown = ({ type, props }) => type === 'RCTScrollView' && !props.horizontal;

/** What a browser would draw and a phone would not, in a rendered tree's JSON. */
export function drawingFaults(node, { inText = false, inScroller = false } = {}) {
  if (Array.isArray(node)) return node.flatMap((each) => drawingFaults(each, { inText, inScroller }));
  if (typeof node === 'string') return inText ? [] : [`"${node}" is outside a Text`];
  const style = StyleSheet.flatten(node.props.style) ?? {};
  const faults = [
    inScroller && scrollsDown(node) && 'a list is inside a scroll view',
    style.fontFamily?.startsWith('Inter') &&
      node.type === 'Text' &&
      !style.color &&
      `"${node.children}" has no colour`,
    ...Object.entries(style).map(
      ([name, value]) => /^(NaN|var\(|calc\()|\d(px|r?em|v[hw])$/.test(value) && `${name} is ${value}`,
    ),
  ];
  const around = {
    inText: TEXT.includes(node.type),
    inScroller: node.type !== 'Modal' && (inScroller || scrollsDown(node)),
  };
  return [...faults.filter(Boolean), ...drawingFaults(node.children ?? [], around)];
}
