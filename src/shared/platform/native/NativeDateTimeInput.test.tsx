import {ServicesContext} from '@/shared/services/ServicesContext';
import {ThemeProvider} from '@/shared/theme/ThemeProvider';
import {OverlayProvider} from '@gluestack-ui/core/overlay/aria';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createTestDevice, startRuntime} from '@tests/support/testDevice';
import {I18nextProvider} from 'react-i18next';
import {Platform} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {NativeDateTimeInput} from './NativeDateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn()},
}));

// 00:30 on 9 January in Korea.
const PICKED_DATE = new Date('2027-01-08T15:30:00Z');

afterEach(() => jest.restoreAllMocks());

async function openPicker(platform, mode, value) {
  const {services} = await startRuntime(await createTestDevice());
  const onChange = jest.fn();
  await render(
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <GestureHandlerRootView>
          <ThemeProvider>
            <OverlayProvider>
              <NativeDateTimeInput
                mode={mode}
                label="Start"
                value={value}
                onChange={onChange}
              />
            </OverlayProvider>
          </ThemeProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>,
  );
  jest.replaceProperty(Platform, 'OS', platform);
  await fireEvent.press(screen.getByRole('button', {name: /Start/}));
  return onChange;
}

describe('on Android', () => {
  it('opens the system dialog at the value, in Korea Standard Time', async () => {
    await openPicker('android', 'date', '2027-01-08');

    expect(DateTimePickerAndroid.open.mock.lastCall).toMatchObject([
      {
        mode: 'date',
        value: new Date('2027-01-07T15:00:00Z'),
        timeZoneName: 'Asia/Seoul',
      },
    ]);
  });

  it.each([
    ['date', '2027-01-09'],
    ['time', '00:30'],
  ])('reports a picked %s as %s', async (mode, expectedValue) => {
    const onChange = await openPicker('android', mode, null);

    await act(() =>
      DateTimePickerAndroid.open.mock.lastCall[0].onValueChange(
        {},
        PICKED_DATE,
      ),
    );

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });
});

describe('on iOS', () => {
  let onChange;

  beforeEach(async () => {
    onChange = await openPicker('ios', 'time', '09:00');
    await act(() =>
      DateTimePicker.mock.lastCall[0].onValueChange({}, PICKED_DATE),
    );
  });

  it('reports nothing while the wheel turns', () => {
    expect(onChange).not.toHaveBeenCalled();
  });

  it('reports the picked time on Done', async () => {
    await fireEvent.press(screen.getByRole('button', {name: 'Done'}));

    expect(onChange).toHaveBeenCalledWith('00:30');
  });
});
