import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '@dandali/dev/environment.js';
import { readCaptureRecords } from './captureRecords.js';
import { DECLARED_SHEET_NAMES } from './sheets.js';

const SPEC_DIRECTORY = path.join(PROJECT_DIRECTORY, 'e2e', 'screenshots');
const INDEX_PATH = path.join(PROJECT_DIRECTORY, 'screenshots', 'index.json');
// Home only holds the tabs, and the default rooms cannot be deleted.
const UNREACHABLE_NAMES = ['Home', 'Rooms-empty'];

/** A screen that renders one of these components has its states. */
const STATES_BY_COMPONENT = {
  ChatScreen: ['loading', 'error', 'offline'],
  DetailScreen: ['loading', 'error', 'offline'],
  EditorLoader: ['loading', 'error', 'offline'],
  FormScreen: ['offline'],
  PagedList: ['loading', 'empty', 'error', 'offline'],
};

function listMissingScreens(records) {
  return records
    .flatMap(record => record.registeredRouteNames)
    .filter(
      routeName => !records.some(record => record.routeName === routeName),
    );
}

function listMissingStates(records) {
  function hasPicture(routeName, state) {
    return records.some(
      record =>
        record.routeName === routeName &&
        record.name === `screens/${routeName}-${state}`,
    );
  }

  return records.flatMap(({ routeName, componentNames }) =>
    componentNames
      .flatMap(componentName => STATES_BY_COMPONENT[componentName] ?? [])
      .filter(state => !hasPicture(routeName, state))
      .map(state => `${routeName}-${state}`),
  );
}

/** Sheets that share a name are distinguished by their titles. */
function listMissingSheets(records) {
  return DECLARED_SHEET_NAMES.filter(sheetName => {
    const titles = records
      .filter(record => record.sheetName === sheetName)
      .map(record => record.sheetTitle);
    const declarationCount = DECLARED_SHEET_NAMES.filter(
      name => name === sheetName,
    ).length;
    return new Set(titles).size < declarationCount;
  });
}

function listMissingNames(records) {
  const names = new Set([
    ...listMissingScreens(records),
    ...listMissingStates(records),
    ...listMissingSheets(records),
  ]);
  return [...names].filter(name => !UNREACHABLE_NAMES.includes(name));
}

function writeIndex(records) {
  const entries = records.map(({ name, routeName, sheetName }) => [
    name,
    { routeName, sheetName },
  ]);
  writeFileSync(
    INDEX_PATH,
    JSON.stringify(Object.fromEntries(entries), null, 2),
  );
}

function includesEverySpec(testCases) {
  const specPaths = testCases.map(testCase => testCase.location.file);
  return readdirSync(SPEC_DIRECTORY).every(fileName =>
    specPaths.includes(path.join(SPEC_DIRECTORY, fileName)),
  );
}

/** Writes screenshots/index.json, and fails a run of every spec if a screen, state or sheet has no picture. */
export default class CoverageReporter {
  onBegin(config, suite) {
    this.testCases = suite.allTests();
  }

  onEnd() {
    const records = this.testCases.flatMap(readCaptureRecords);
    if (records.length === 0) {
      return undefined;
    }
    writeIndex(records);
    const missingNames = listMissingNames(records);
    if (missingNames.length === 0 || !includesEverySpec(this.testCases)) {
      return undefined;
    }
    console.error(`No screenshot shows: ${missingNames.join(', ')}`);
    return { status: 'failed' };
  }
}
