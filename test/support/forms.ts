import { fireEvent, screen } from 'expo-router/testing-library';
import { advanceTime, pressControl } from './app';

export async function pickDate(label, localDate) {
  await pressControl(new RegExp(`^${label}:`));
  fireEvent(screen.getByTestId('date-picker'), 'pick', localDate);
  await advanceTime(0);
}

export async function setSwitch(label, value) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
  await advanceTime(0);
}
