import {PALETTES} from '@/shared/theme/palette';
import {parse as parseProject} from '@bacons/xcode/json';
import {existsSync, globSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {PNG} from 'pngjs';
import * as plist from 'simple-plist';

const ASSET_CATALOG = 'ios/Gilog/Images.xcassets';

const infoPlist = plist.readFileSync('ios/Gilog/Info.plist');
const {objects} = parseProject(
  readFileSync('ios/Gilog.xcodeproj/project.pbxproj', 'utf8'),
);
const target = Object.values(objects).find(
  object => object.isa === 'PBXNativeTarget',
);
const buildPhases = target.buildPhases.map(id => objects[id]);
const resourcesPhase = buildPhases.find(
  phase => phase.isa === 'PBXResourcesBuildPhase',
);
const resources = resourcesPhase.files.map(id => objects[objects[id].fileRef]);

function getBuildSettings(configurationName) {
  return objects[target.buildConfigurationList].buildConfigurations
    .map(id => objects[id])
    .find(configuration => configuration.name === configurationName)
    .buildSettings;
}

function readLocalizedStrings(language) {
  const text = readFileSync(
    `ios/Gilog/${language}.lproj/InfoPlist.strings`,
    'utf8',
  );
  return Object.fromEntries(
    [...text.matchAll(/^"(\w+)" = "(.+)";$/gm)].map(([, key, value]) => [
      key,
      value,
    ]),
  );
}

describe('Info.plist', () => {
  it('enables location updates in the background', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  it('registers the gilog scheme', () => {
    expect(infoPlist.CFBundleURLTypes).toMatchObject([
      {CFBundleURLSchemes: ['gilog']},
    ]);
  });

  it('queries the schemes of the navigation apps', () => {
    expect(infoPlist.LSApplicationQueriesSchemes).toEqual([
      'kakaomap',
      'nmap',
      'tmap',
      'maps',
    ]);
  });

  it('allows no cleartext traffic', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it('has the English texts as its defaults', () => {
    expect({
      ...infoPlist,
      ...infoPlist.NSLocationTemporaryUsageDescriptionDictionary,
    }).toMatchObject(readLocalizedStrings('en'));
  });

  it.each([
    ['en', 'Gilog'],
    ['ko', '길로그'],
  ])('has the name and every permission text in %s', (language, appName) => {
    expect(readLocalizedStrings(language)).toEqual({
      CFBundleDisplayName: appName,
      NSLocationWhenInUseUsageDescription: expect.any(String),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.any(String),
      NSLocationAlwaysUsageDescription: expect.any(String),
      NSPhotoLibraryUsageDescription: expect.any(String),
      TripRecording: expect.any(String),
    });
  });
});

describe('the privacy manifest', () => {
  it('declares precise location, linked to the user and not used for tracking', () => {
    expect(
      plist.readFileSync('ios/Gilog/PrivacyInfo.xcprivacy')
        .NSPrivacyCollectedDataTypes,
    ).toContainEqual({
      NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePreciseLocation',
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: [
        'NSPrivacyCollectedDataTypePurposeAppFunctionality',
      ],
    });
  });
});

describe('the Xcode project', () => {
  it.each([
    ['Debug', 'dev/phone/index.ts'],
    ['Release', 'index.js'],
  ])('builds kr.gilog.app in %s from %s', (configurationName, entryFile) => {
    expect(getBuildSettings(configurationName)).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: 'kr.gilog.app',
      ENTRY_FILE: entryFile,
    });
  });

  it('references no missing source file', () => {
    const sourcePaths = Object.values(objects)
      .filter(object => object.isa === 'PBXFileReference')
      .map(file => file.path)
      .filter(filePath => /^(Gilog|\.\.\/node_modules)\//.test(filePath));

    expect(sourcePaths).toContain('Gilog/SceneDelegate.swift');
    expect(
      sourcePaths.filter(filePath => !existsSync(`ios/${filePath}`)),
    ).toEqual([]);
  });

  it('bundles the fonts that Info.plist registers', () => {
    const fontNames = resources
      .map(resource => resource.name)
      .filter(name => name.endsWith('.otf'));

    expect(fontNames).toEqual(infoPlist.UIAppFonts);
  });

  it('bundles the map page as a folder reference', () => {
    expect(resources).toContainEqual(
      expect.objectContaining({
        path: '../generated/public/map',
        lastKnownFileType: 'folder',
      }),
    );
  });

  it('generates the map page before it copies resources', () => {
    const earlierPhases = buildPhases.slice(
      0,
      buildPhases.indexOf(resourcesPhase),
    );

    expect(earlierPhases.flatMap(phase => phase.outputPaths)).toContain(
      '$(SRCROOT)/../generated/public/map',
    );
  });
});

describe('the asset catalog', () => {
  it('has an app icon of 1024 px without an alpha channel', () => {
    const {width, height, alpha} = PNG.sync.read(
      readFileSync(`${ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`),
    );

    expect({width, height, alpha}).toEqual({
      width: 1024,
      height: 1024,
      alpha: false,
    });
  });

  it.each(['AppIcon.appiconset', 'LaunchLogo.imageset'])(
    'has exactly the images that %s lists',
    setName => {
      const directory = path.join(ASSET_CATALOG, setName);
      const {images} = JSON.parse(readFileSync(`${directory}/Contents.json`));

      expect([...globSync('*.png', {cwd: directory})].sort()).toEqual(
        images.map(image => image.filename),
      );
    },
  );

  it('has the backgrounds of the light and dark palettes', () => {
    const {colors} = JSON.parse(
      readFileSync(`${ASSET_CATALOG}/LaunchBackground.colorset/Contents.json`),
    );

    const hexColors = colors.map(
      ({
        color: {
          components: {red, green, blue},
        },
      }) => `#${red}${green}${blue}`.replaceAll('0x', ''),
    );

    expect(hexColors).toEqual([
      PALETTES.light.background,
      PALETTES.dark.background,
    ]);
  });
});
