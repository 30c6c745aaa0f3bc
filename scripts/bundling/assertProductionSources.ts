import path from 'node:path';

const DEVELOPMENT_DIRECTORIES = ['dev', '__tests__', 'e2e'];

/** Throws if one of a bundle's `sourcePaths` is development code. */
export function assertProductionSources(
  bundleName: string,
  sourcePaths: readonly string[],
): void {
  const developmentPaths = sourcePaths
    .map(sourcePath => path.relative('.', sourcePath))
    .filter(sourcePath =>
      DEVELOPMENT_DIRECTORIES.includes(sourcePath.split(path.sep)[0]),
    );
  if (developmentPaths.length > 0) {
    throw new Error(
      `The ${bundleName} bundle contains development code: ${developmentPaths.join(', ')}`,
    );
  }
}
