import {fireEvent} from '@testing-library/react-native';

// These read and operate the FakeMapFrame that is visible in `app`, a result of launchApp.

function readElementValues(app, testId) {
  return app
    .queryAllByTestId(testId)
    .map(element => JSON.parse(element.props.accessibilityValue.text));
}

/** Returns the MapScene that is drawn now. Call it inside `waitFor`. */
export function getMapScene(app) {
  return {
    polylines: readElementValues(app, 'map-polyline'),
    stops: readElementValues(app, 'map-stop').flat(),
    markers: readElementValues(app, 'map-marker'),
    drivers: readElementValues(app, 'map-driver'),
  };
}

export async function pressMapStop(app, label) {
  await fireEvent.press(await app.findByLabelText(`Map stop ${label}`));
}

export async function pressMapDriver(app, name) {
  await fireEvent.press(await app.findByLabelText(`Map driver ${name}`));
}

/** Moves the map of a PositionPicker until its pin is at `position`. */
export async function panMapTo(app, position) {
  await fireEvent.changeText(
    await app.findByLabelText('Map center'),
    JSON.stringify(position),
  );
}
