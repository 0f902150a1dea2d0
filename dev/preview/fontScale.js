// react-native-web ignores the system's text size, so the simulated phone applies it as iOS does.
import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

function scaleTextProps(props, fontScale) {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  if (!allowFontScaling || !fontSize) {
    return props;
  }
  const scale = Math.min(fontScale, maxFontSizeMultiplier || Infinity);
  const scaledStyle = {
    fontSize: fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [style, scaledStyle] };
}

/** Call before the first render. */
export function emulateFontScale(fontScale) {
  const setWindowFontScale = () =>
    Object.assign(Dimensions.get('window'), { fontScale });
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);

  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = (props, ref) =>
      render(scaleTextProps(props, fontScale), ref);
  }
}
