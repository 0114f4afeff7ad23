import type {ReactNode} from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';
import {useStore} from 'zustand';
import {createStore} from 'zustand/vanilla';

type ForwardRefComponent = {
  render: (props: TextProps, ...rest: unknown[]) => ReactNode;
};

const fontScaleStore = createStore(() => 1);

const useScaledProps = (props: TextProps): TextProps => {
  const scale = Math.min(
    useStore(fontScaleStore),
    props.maxFontSizeMultiplier || Infinity,
  );
  if (scale === 1 || props.allowFontScaling === false) {
    return props;
  }
  const {fontSize, lineHeight} = StyleSheet.flatten([props.style]);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return {...props, style: [props.style, scaledStyle]};
};

/** Adds the system text size, which react-native-web lacks, to its text components and `Dimensions`. */
export const enableFontScaling = (): void => {
  for (const component of [
    Text,
    TextInput,
  ] as unknown as ForwardRefComponent[]) {
    const {render} = component;
    const ScaledText = (props: TextProps, ...rest: unknown[]) =>
      render(useScaledProps(props), ...rest);
    component.render = ScaledText;
  }
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = name =>
    Object.assign(getDimensions(name), {fontScale: fontScaleStore.getState()});
  // Corrects the new dimensions before the app's listeners receive them.
  Dimensions.addEventListener('change', () => Dimensions.get('window'));
};

export const setFontScale = (fontScale: number): void => {
  if (fontScale !== fontScaleStore.getState()) {
    fontScaleStore.setState(fontScale);
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }
};
