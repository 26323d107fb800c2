// A sheet is named after the component that declares it and the sheet component that it uses: "RoomMenu/ActionSheet".
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '@dandali/dev/environment.js';

const SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'src');
const SHEET_COMPONENTS = ['ActionSheet', 'FormSheet', 'PickerSheet', 'Sheet'];
const SHEET_TAG_PATTERN = new RegExp(
  `<(${SHEET_COMPONENTS.join('|')})\\b`,
  'g',
);

function findSheetsInSource(source) {
  return Array.from(source.matchAll(SHEET_TAG_PATTERN), tagMatch => {
    const precedingSource = source.slice(0, tagMatch.index);
    const ownerName = precedingSource.match(/(?<=function )[A-Z]\w*/g).at(-1);
    return { ownerName, componentName: tagMatch[1] };
  })
    .filter(({ ownerName }) => !SHEET_COMPONENTS.includes(ownerName))
    .map(({ ownerName, componentName }) => `${ownerName}/${componentName}`);
}

/** A name occurs twice if its component declares two such sheets. */
export const DECLARED_SHEET_NAMES = readdirSync(SOURCE_DIRECTORY, {
  recursive: true,
})
  .filter(fileName => /(?<!\.test)\.jsx$/.test(fileName))
  .map(fileName => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
  .flatMap(findSheetsInSource);

/** `componentNames` are the components that contain an open sheet, innermost first. */
export function findSheetName(componentNames) {
  let sheetComponent;
  for (const componentName of componentNames) {
    if (SHEET_COMPONENTS.includes(componentName)) {
      sheetComponent = componentName;
    } else if (
      DECLARED_SHEET_NAMES.includes(`${componentName}/${sheetComponent}`)
    ) {
      return `${componentName}/${sheetComponent}`;
    }
  }
  return undefined;
}
