export const map = {
  title: 'Map',
  loading: 'Loading the map',
  fit: 'Fit to view',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  enterFullScreen: 'Expand map',
  exitFullScreen: 'Collapse map',
  reload: 'Reload map',
  failures: {
    loadTimeout: 'The map did not load. Check your connection.',
    webGlUnavailable:
      'The map needs graphics acceleration, which is not available. Update your browser or device.',
  },
  picker: {
    coordinates: 'Coordinates',
    placeholder: 'e.g. 37.5665, 126.9780',
    hint: 'Move the map under the pin, or paste coordinates from a map app.',
    confirm: 'Use this location',
    swap: 'Swap',
    errors: {
      empty: 'Move the map to place the pin, or enter coordinates.',
      unreadable: 'Enter latitude, then longitude, such as 37.5665, 126.9780.',
      linkWithoutCoordinates:
        'This link has no coordinates. Copy the coordinates from the map app.',
      swapped: 'Latitude and longitude are swapped.',
      outsideKorea:
        'These coordinates are outside South Korea. Check the numbers.',
    },
  },
};
