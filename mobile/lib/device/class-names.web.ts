// Takes the place of NativeWind's runtime in the web release. That hands `className` to
// react-native-web in the same way, but through one more component around every view and text.
import {
  createElement as plainElement,
  type ElementType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { jsx as plainJsx } from 'react/jsx-runtime';
import { Pressable, ScrollView, Text, TextInput, View } from 'react-native';

export { Fragment } from 'react';

type Props = { className?: string; style?: unknown } | null;

const TAKE_CLASSES = new Set<unknown>([Pressable, ScrollView, Text, TextInput, View]);

// react-native-web remembers a style by its identity.
const styles = new Map<string, object>();

function styled(type: ElementType, props: Props): Props {
  if (!props?.className || !TAKE_CLASSES.has(type)) return props;
  const { className, style } = props;
  if (!styles.has(className)) styles.set(className, { $$css: true, className });
  return { ...props, className: undefined, style: [styles.get(className), style] };
}

export const jsx: typeof plainJsx = (type, props, key) =>
  plainJsx(type, styled(type, props as Props), key);

export const jsxs = jsx;

export const createElement = (
  type: ElementType,
  props: Props,
  ...children: ReactNode[]
): ReactElement => plainElement(type, styled(type, props), ...children);

export const createInteropElement = createElement;
