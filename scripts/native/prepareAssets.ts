import {generateAssets} from '../assets/generateAssets';
import {runScript} from '../process/runScript';

// Gradle and Xcode run this before every build.
runScript(generateAssets);
