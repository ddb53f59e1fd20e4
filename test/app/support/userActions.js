import { fireEventAsync, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { Platform } from 'react-native';

/** Presses the enabled control named `name`. Of several, the last is the topmost, as in a sheet. */
export async function pressControl(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await fireEventAsync.press(controls.at(-1));
}

export function findHeading(name) {
  return screen.findByRole('heading', { name });
}

export async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Chooses `value`, a local date or date and time, in the open date or time picker. */
export async function pickDateTime(value) {
  await fireEventAsync(
    await screen.findByTestId('dateTimePicker'),
    'change',
    dayjs(value).toDate(),
  );
  if (Platform.OS === 'ios') await pressControl('Done');
}
