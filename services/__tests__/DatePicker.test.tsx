import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { createTranslator } from '@/translation';
import { DatePicker } from '../device/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const i18n = createTranslator('en');

function createPicker(props) {
  return (
    <I18nextProvider i18n={i18n}>
      <DatePicker value="2027-03-10" locale="en" onPick={jest.fn()} onDismiss={jest.fn()} {...props} />
    </I18nextProvider>
  );
}

function changeCalendar(date) {
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
}

function pressDone() {
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'ios') {
  test('the preselected day can be picked', () => {
    const onPick = jest.fn();
    render(createPicker({ onPick }));

    pressDone();

    expect(onPick).toHaveBeenCalledWith('2027-03-10');
  });

  test('a turn of the month wheel is not picked before the day', () => {
    const onPick = jest.fn();
    render(createPicker({ onPick }));

    changeCalendar(new Date(2027, 5, 10));
    changeCalendar(new Date(2027, 5, 30));
    pressDone();

    expect(onPick.mock.calls).toEqual([['2027-06-30']]);
  });

  test('a value before minimumDate is picked as minimumDate', () => {
    const onPick = jest.fn();
    render(createPicker({ onPick, minimumDate: '2027-04-01' }));

    pressDone();

    expect(onPick).toHaveBeenCalledWith('2027-04-01');
  });
} else {
  test('a render does not reopen the dialog', () => {
    render(createPicker());

    screen.rerender(createPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('the picked day reaches the latest onPick', () => {
    const onPick = jest.fn();
    render(createPicker());
    screen.rerender(createPicker({ onPick }));

    DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, new Date(2027, 2, 31));

    expect(onPick).toHaveBeenCalledWith('2027-03-31');
  });
}
