import {act, fireEvent, screen} from '@testing-library/react-native';
import {Image} from 'react-native';

const STEP_COUNT = 4;

/** Advances the fake clock in steps. Between steps, React renders and mounted images finish loading. */
export async function advanceTime(durationMs = 100) {
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / STEP_COUNT));
    screen.UNSAFE_queryAllByType(Image).forEach(image => fireEvent(image, 'load'));
  }
}

/** Presses the last control with `role` and `name`, which is the one in a sheet if a sheet is open. */
export async function pressControl(role, name) {
  const controls = await screen.findAllByRole(role, {name});
  fireEvent.press(controls.at(-1));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}
