import type { ReactNode, Ref } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

declare global {
  interface Window {
    /** The system text size, where 2 is 200%. It must be set before the app loads. */
    simulatedFontScale?: number;
  }
}

/** React Native Web's Text and TextInput are `forwardRef` objects. */
interface TextComponent {
  render: (props: TextProps, ref: Ref<unknown>) => ReactNode;
}

/** React Native Web always reports a font scale of 1, and ignores `maxFontSizeMultiplier`. */
export function emulateFontScale(fontScale: number): void {
  const reportFontScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  for (const component of [Text, TextInput] as unknown as TextComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}
