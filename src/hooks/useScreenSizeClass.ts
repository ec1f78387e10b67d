import {useWindowDimensions} from 'react-native';

/** Classifies the window, for layouts that must tighten on a small phone. */
export function useScreenSizeClass(): {isNarrow: boolean; isShort: boolean} {
  const {width, height} = useWindowDimensions();
  return {isNarrow: width < 360, isShort: height < 700};
}
