// Tests the date picker adapter's use of @react-native-community/datetimepicker.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from '../../adapters/DateTimePicker.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'InlinePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const value = new Date(2026, 2, 1, 8, 0);
const selectedDate = new Date(2026, 2, 5, 8, 0);
const maximumDate = new Date(2026, 2, 5, 12, 0);
const onChange = jest.fn();
const onClose = jest.fn();

function createPicker(props) {
  return <DateTimePicker mode="date" {...{ value, maximumDate, onChange, onClose }} {...props} />;
}

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('renders the inline picker in the given theme', () => {
    render(createPicker({ isDark: true, accentColor: '#0B7A75' }));

    const expectedProps = { display: 'inline', value, maximumDate, themeVariant: 'dark', accentColor: '#0B7A75' };
    expect(screen.root.props).toMatchObject(expectedProps);
  });

  test('reports a change and stays open', () => {
    render(createPicker());

    screen.root.props.onValueChange({}, selectedDate);

    expect(onChange).toHaveBeenCalledWith(selectedDate);
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
  const confirmDialog = (date) => act(async () => getDialog().onValueChange({}, date));

  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('reports the confirmed date and closes', async () => {
    render(createPicker());

    await confirmDialog(selectedDate);

    expect(onChange).toHaveBeenCalledWith(selectedDate);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('opens the time dialog on the confirmed date in datetime mode', async () => {
    render(createPicker({ mode: 'datetime' }));

    await confirmDialog(selectedDate);

    expect(getDialog()).toMatchObject({ mode: 'time', value: selectedDate });
    expect(onChange).not.toHaveBeenCalled();
  });

  test.each([
    [9, 9],
    [18, 12],
  ])('reports hour %i as %i when maximumDate is at hour 12', async (selectedHour, expectedHour) => {
    render(createPicker({ mode: 'datetime' }));

    await confirmDialog(selectedDate);
    await confirmDialog(new Date(2026, 2, 5, selectedHour));

    expect(onChange).toHaveBeenCalledWith(new Date(2026, 2, 5, expectedHour));
  });

  test.each(['onDismiss', 'onError'])('closes without a change after %s', async (callbackName) => {
    render(createPicker());

    await act(async () => getDialog()[callbackName]());

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('does not reopen the dialog on a rerender', () => {
    render(createPicker());

    screen.rerender(createPicker({ maximumDate: new Date(), onChange: jest.fn() }));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('dismisses only the open dialog on unmount', async () => {
    render(createPicker({ mode: 'datetime' }));
    await confirmDialog(selectedDate);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual([['time']]);
  });
});
