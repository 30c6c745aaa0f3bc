import {generateAssets} from './assets/generateAssets';
import {writeAppSettings} from './bundling/appSettings';
import {assertProductionSources} from './bundling/assertProductionSources';
import {
  buildFunctions,
  buildPhoneBundle,
  buildWeb,
} from './bundling/productionBuilds';
import {runScript} from './process/runScript';

const BUILDS: Partial<Record<string, () => Promise<string[]>>> = {
  functions: buildFunctions,
  web: buildWeb,
  android: () => buildPhoneBundle('android'),
  ios: () => buildPhoneBundle('ios'),
};

runScript(async () => {
  const targets =
    process.argv.length > 2 ? process.argv.slice(2) : Object.keys(BUILDS);
  await writeAppSettings();
  await generateAssets();

  for (const target of targets) {
    const buildTarget = BUILDS[target];
    if (!buildTarget) {
      throw new Error(
        `target (${target}) must be one of: ${Object.keys(BUILDS).join(', ')}`,
      );
    }
    const sourcePaths = await buildTarget();
    assertProductionSources(target, sourcePaths);
    console.log(`Built dist/${target} from ${sourcePaths.length} modules.`);
  }
});
