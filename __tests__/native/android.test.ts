import {PALETTES} from '@/shared/theme/palette';
import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {globSync, readFileSync} from 'node:fs';
import path from 'node:path';

const MAIN_DIRECTORY = 'android/app/src/main';
const XML_PATHS = globSync('android/app/src/**/*.xml');

/** Every element is an array, and every attribute a string. */
function readXml(filePath) {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  }).parse(readFileSync(filePath));
}

function getNames(elements) {
  return elements.map(element => element['android:name']);
}

const [manifest] = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`).manifest;
const [application] = manifest.application;

describe('the Android manifest', () => {
  it('requests exactly the permissions for background tracking', () => {
    const permissions = manifest['uses-permission'].filter(
      permission => permission['tools:node'] !== 'remove',
    );

    expect(getNames(permissions)).toEqual([
      'android.permission.INTERNET',
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_LOCATION',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.WAKE_LOCK',
    ]);
  });

  it("replaces the type of Notifee's foreground service with location", () => {
    expect(application.service).toMatchObject([
      {
        'android:name': 'app.notifee.core.ForegroundService',
        'android:foregroundServiceType': 'location',
        'tools:replace': 'android:foregroundServiceType',
      },
    ]);
  });

  it('queries the schemes of the navigation apps', () => {
    const schemes = manifest.queries[0].intent.map(
      intent => intent.data[0]['android:scheme'],
    );

    expect(schemes).toEqual(['kakaomap', 'nmap', 'tmap', 'geo']);
  });

  it('disables backups', () => {
    expect(application['android:allowBackup']).toBe('false');
  });

  it('leaves cleartext traffic to the build type', () => {
    expect(application['android:usesCleartextTraffic']).toBe(
      '${usesCleartextTraffic}',
    );
  });

  it.each([
    ['main', {'android:scheme': 'gilog'}],
    [
      'release',
      {
        'android:scheme': 'https',
        'android:host': '@string/web_host',
        'android:pathPrefix': '/invite/',
      },
    ],
  ])('of the %s source set opens %j from a browser', (sourceSet, data) => {
    const [activity] = readXml(
      `android/app/src/${sourceSet}/AndroidManifest.xml`,
    ).manifest[0].application[0].activity;

    const browsableFilters = activity['intent-filter'].filter(filter =>
      getNames(filter.category).includes('android.intent.category.BROWSABLE'),
    );

    expect(browsableFilters).toMatchObject([{data: [data]}]);
  });
});

describe('the Android resources', () => {
  it.each(XML_PATHS)('%s is well-formed', filePath => {
    expect(XMLValidator.validate(readFileSync(filePath, 'utf8'))).toBe(true);
  });

  it('include every drawable, mipmap and XML file that is referenced', () => {
    const references = XML_PATHS.flatMap(filePath => [
      ...readFileSync(filePath, 'utf8').matchAll(
        /@(drawable|mipmap|xml)\/(\w+)/g,
      ),
    ]);

    const missingReferences = references.filter(
      ([, type, name]) =>
        globSync(`${MAIN_DIRECTORY}/res/${type}*/${name}.*`).length === 0,
    );

    expect(references).not.toHaveLength(0);
    expect(missingReferences).toHaveLength(0);
  });

  it('include the notification icon in five densities', () => {
    expect(
      globSync(`${MAIN_DIRECTORY}/res/drawable-*/ic_notification.png`),
    ).toHaveLength(5);
  });

  it.each([
    ['values', 'Gilog'],
    ['values-ko', '길로그'],
  ])('in %s name the app %s', (directory, appName) => {
    const [resources] = readXml(
      `${MAIN_DIRECTORY}/res/${directory}/strings.xml`,
    ).resources;

    expect(resources.string).toContainEqual({
      name: 'app_name',
      '#text': appName,
    });
  });

  it.each([
    ['values', 'light'],
    ['values-night', 'dark'],
  ])(
    'in %s have the background of the %s palette',
    (directory, colorScheme) => {
      const [resources] = readXml(
        `${MAIN_DIRECTORY}/res/${directory}/colors.xml`,
      ).resources;

      expect(resources.color).toContainEqual({
        name: 'background',
        '#text': PALETTES[colorScheme].background,
      });
    },
  );

  it('map three weights of one font family', () => {
    const [family] = readXml(`${MAIN_DIRECTORY}/res/font/pretendard.xml`)[
      'font-family'
    ];

    expect(
      family.font.map(font => [
        font['app:fontWeight'],
        path.basename(font['app:font']),
      ]),
    ).toEqual([
      ['400', 'pretendard_regular'],
      ['500', 'pretendard_medium'],
      ['700', 'pretendard_bold'],
    ]);
  });
});
