import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../environment.js';

export const APP_LOCALE_DIRECTORIES = ['src/locales', 'common/locales'];
export const PLACEHOLDER_PATTERN = /\{\{(\w+)[^}]*\}\}/g;

/** Returns the text of each file under `directories` whose path, relative to its directory, matches `pathPattern`. */
export function readProjectFiles(directories, pathPattern) {
  return directories.flatMap(directory => {
    const directoryPath = path.join(PROJECT_DIRECTORY, directory);
    return readdirSync(directoryPath, { recursive: true })
      .filter(filePath => pathPattern.test(filePath))
      .map(filePath =>
        readFileSync(path.join(directoryPath, filePath), 'utf8'),
      );
  });
}

function flattenBundle(bundle, keyPrefix = '') {
  return Object.entries(bundle).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + name, value]]
      : flattenBundle(value, `${keyPrefix}${name}.`),
  );
}

/** Returns a Map from each dotted key in the locale `directories` to its text in `language`. */
export function readTranslations(directories, language) {
  const files = readProjectFiles(
    directories.map(directory => `${directory}/${language}`),
    /\.json$/,
  );
  return new Map(files.flatMap(file => flattenBundle(JSON.parse(file))));
}
