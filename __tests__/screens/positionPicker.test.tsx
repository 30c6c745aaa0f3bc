import {PositionPicker} from '@/shared/map/PositionPicker';
import {fireEvent} from '@testing-library/react-native';
import {panMapTo} from '@tests/support/map';
import {renderComponent} from '@tests/support/renderComponent';

const CITY_HALL = {lat: 37.5665, lng: 126.978};

async function renderPicker(props = {}) {
  const onConfirm = jest.fn();
  const view = await renderComponent(
    <PositionPicker initialPosition={null} onConfirm={onConfirm} {...props} />,
  );
  return {
    ...view,
    onConfirm,
    enterCoordinates: text =>
      fireEvent.changeText(view.getByLabelText('Coordinates'), text),
    press: name => fireEvent.press(view.getByRole('button', {name})),
  };
}

describe('PositionPicker', () => {
  it('confirms the position that the map was moved to', async () => {
    const picker = await renderPicker({initialPosition: {lat: 37.5, lng: 127}});

    await panMapTo(picker, CITY_HALL);
    await picker.press('Use this location');

    expect(picker.onConfirm).toHaveBeenCalledWith(CITY_HALL);
  });

  it('confirms pasted coordinates', async () => {
    const picker = await renderPicker();

    await picker.enterCoordinates('37.56650° N, 126.97800° E');
    await picker.press('Use this location');

    expect(picker.onConfirm).toHaveBeenCalledWith(CITY_HALL);
  });

  it('corrects swapped coordinates with one press', async () => {
    const picker = await renderPicker();
    await picker.enterCoordinates('126.978, 37.5665');

    await picker.press('Swap');

    expect(picker.getByLabelText('Coordinates')).toHaveDisplayValue(
      '37.566500, 126.978000',
    );
  });

  it('refuses coordinates outside Korea and names the cause', async () => {
    const picker = await renderPicker({initialPosition: CITY_HALL});

    await picker.enterCoordinates('35.6762, 139.6503');
    await picker.press('Use this location');

    expect(picker.getByRole('alert')).toHaveTextContent(/outside South Korea/);
    expect(picker.onConfirm).not.toHaveBeenCalled();
  });

  it('shows no error for half-typed coordinates', async () => {
    const picker = await renderPicker();

    await picker.enterCoordinates('37.5665, 12');

    expect(picker.queryByRole('alert')).toBeNull();
  });

  it('refuses an approximate position that the user has not adjusted', async () => {
    const picker = await renderPicker({approximatePosition: CITY_HALL});

    await picker.press('Use this location');

    expect(picker.getByRole('alert')).toHaveTextContent(
      /Move the map to place the pin/,
    );
    expect(picker.onConfirm).not.toHaveBeenCalled();
  });
});
