import {screen} from '@testing-library/react-native';

/** Returns the accessible names of the buttons that match `namePattern`, in screen order. */
export function getButtonNames(namePattern) {
  return screen
    .queryAllByRole('button', {name: namePattern})
    .map(button => button.props.accessibilityLabel);
}
