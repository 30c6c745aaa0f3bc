import {mapValues} from 'es-toolkit';
import {PNG} from 'pngjs';
import {
  LOGO_LAYOUT,
  renderIcon,
  SQUARE_LAYOUT,
  type IconLayout,
} from './assets/brandIcon';
import {writeOutputFile} from './assets/writeOutputFile';
import {runScript} from './process/runScript';

// Writes the committed images of the native projects. Run it after a change to assets/brand.

const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [2, 3];
const IOS_ASSET_CATALOG = 'ios/Gilog/Images.xcassets';
const IOS_APP_ICON_SIZE_PX = 1024;
const PNG_COLOR_TYPE_RGB = 2;
/** The size of the logo on `LaunchScreen`. */
const LAUNCH_LOGO_SIZE_DP = 96;
const SPLASH_CANVAS_SIZE_DP = 288;
const ADAPTIVE_CANVAS_SIZE_DP = 108;
const ADAPTIVE_MASK_SIZE_DP = 72;

function scaleLogo(scale: number): IconLayout {
  return mapValues(LOGO_LAYOUT, size => size * scale);
}

const ANDROID_ICONS = [
  {type: 'mipmap', name: 'ic_launcher', sizeDp: 48, layout: scaleLogo(0.92)},
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    sizeDp: ADAPTIVE_CANVAS_SIZE_DP,
    layout: {
      ...scaleLogo(ADAPTIVE_MASK_SIZE_DP / ADAPTIVE_CANVAS_SIZE_DP),
      tileSize: 0,
    },
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    sizeDp: 24,
    layout: {tileSize: 0, cornerRadius: 0, glyphSize: 100},
  },
  {
    type: 'drawable',
    name: 'launch_logo',
    sizeDp: SPLASH_CANVAS_SIZE_DP,
    layout: scaleLogo(LAUNCH_LOGO_SIZE_DP / SPLASH_CANVAS_SIZE_DP),
  },
];

async function writeAndroidIcons(): Promise<void> {
  for (const {type, name, sizeDp, layout} of ANDROID_ICONS) {
    for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
      await writeOutputFile(
        `android/app/src/main/res/${type}-${density}/${name}.png`,
        renderIcon(layout, sizeDp * scale).asPng(),
      );
    }
  }
}

async function writeIosIcons(): Promise<void> {
  // The App Store refuses an icon that has an alpha channel.
  const appIcon = new PNG({
    width: IOS_APP_ICON_SIZE_PX,
    height: IOS_APP_ICON_SIZE_PX,
  });
  appIcon.data = renderIcon(SQUARE_LAYOUT, IOS_APP_ICON_SIZE_PX).pixels;
  await writeOutputFile(
    `${IOS_ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`,
    PNG.sync.write(appIcon, {colorType: PNG_COLOR_TYPE_RGB}),
  );

  for (const scale of IOS_SCALES) {
    await writeOutputFile(
      `${IOS_ASSET_CATALOG}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      renderIcon(LOGO_LAYOUT, LAUNCH_LOGO_SIZE_DP * scale).asPng(),
    );
  }
}

runScript(async () => {
  await writeAndroidIcons();
  await writeIosIcons();
});
