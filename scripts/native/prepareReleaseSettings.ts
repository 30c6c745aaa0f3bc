import {writeOutputFile} from '../assets/writeOutputFile';
import {parseAppSettings, writeAppSettings} from '../bundling/appSettings';
import {runScript} from '../process/runScript';

// Gradle and Xcode run this before a release build. Both declare the host of the invite links.
runScript(async () => {
  await writeAppSettings();
  const {hostname} = new URL(parseAppSettings(process.env).webUrl);
  await writeOutputFile(
    'generated/android/res/values/settings.xml',
    `<resources><string name="web_host" translatable="false">${hostname}</string></resources>\n`,
  );
  await writeOutputFile(
    'generated/ios/Settings.xcconfig',
    `GILOG_WEB_HOST = ${hostname}\n`,
  );
});
