import { fireEvent, render, screen } from '@testing-library/react-native';

import { picker } from '../../src/services/device/picker';

const value = new Date(2027, 2, 16, 21, 15);

function showPicker(props) {
  render(
    <picker.Inline
      mode="date"
      value={value}
      is24Hour
      firstWeekday={1}
      language="ja"
      label="Date"
      {...props}
    />,
  );
  return screen.getByLabelText('Date');
}

test("a date is a calendar in the app's language and theme", () => {
  expect(showPicker({ dark: true }).props).toMatchObject({
    displayIOS: 'inline',
    date: value.getTime(),
    locale: 'ja@fw=mon;hours=h23',
    themeVariant: 'dark',
  });
});

test("a time is a wheel in the phone's clock style", () => {
  const wheel = showPicker({ mode: 'time', language: 'en', is24Hour: false, firstWeekday: 0 });

  expect(wheel.props).toMatchObject({ displayIOS: 'spinner', locale: 'en@fw=sun;hours=h12' });
});

test('reports a change, and not a dismissal', () => {
  const onChange = jest.fn();
  const chosen = new Date(2027, 2, 20, 21, 15);
  const calendar = showPicker({ onChange });

  fireEvent(calendar, 'change', { nativeEvent: { timestamp: chosen.getTime() } });
  fireEvent(calendar, 'pickerDismiss');

  expect(onChange.mock.calls).toEqual([[chosen]]);
});
