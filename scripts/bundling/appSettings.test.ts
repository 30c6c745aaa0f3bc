import {parseAppSettings} from './appSettings';

const ENVIRONMENT = {
  GILOG_FIREBASE_API_KEY: 'key',
  GILOG_FIREBASE_PROJECT_ID: 'project',
  GILOG_FIREBASE_APP_ID: 'app',
  GILOG_WEB_URL: 'https://gilog.example.com/',
};

it.each(Object.keys(ENVIRONMENT))(
  'parseAppSettings names a missing %s',
  name => {
    expect(() => parseAppSettings({...ENVIRONMENT, [name]: ''})).toThrow(
      `${name} is not set`,
    );
  },
);

it('parseAppSettings rejects a web URL without TLS', () => {
  expect(() =>
    parseAppSettings({
      ...ENVIRONMENT,
      GILOG_WEB_URL: 'http://gilog.example.com',
    }),
  ).toThrow('must start with https://');
});

it('parseAppSettings removes the trailing slash of the web URL', () => {
  expect(parseAppSettings(ENVIRONMENT).webUrl).toBe(
    'https://gilog.example.com',
  );
});
