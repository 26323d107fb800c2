import { test } from '@playwright/test';
import { findSheetName } from './sheets.js';

const ANNOTATION_TYPE = 'capture';

/** Runs in the page. */
function describeApp() {
  function listRouteNames(state) {
    const nestedNames = state?.routes.flatMap(route =>
      listRouteNames(route.state),
    );
    return [...(state?.routeNames ?? []), ...(nestedNames ?? [])];
  }

  const { navigationRef, listComponentNames } = window;
  const sheetElement = [...document.querySelectorAll('[role=dialog]')].at(-1);
  const centerElement = document.elementFromPoint(
    innerWidth / 2,
    innerHeight / 2,
  );
  return {
    routeName: navigationRef.getCurrentRoute().name,
    registeredRouteNames: listRouteNames(navigationRef.getRootState()),
    componentNames: listComponentNames(centerElement),
    sheetComponentNames: sheetElement ? listComponentNames(sheetElement) : [],
    sheetTitle: sheetElement?.querySelector('[role=heading]')?.textContent,
  };
}

/** Records the route and the sheet that the picture `name` shows. A server-rendered page has neither. */
export async function recordCapture(page, name) {
  if (await page.evaluate(() => !window.navigationRef)) {
    return;
  }
  const { sheetComponentNames, ...description } =
    await page.evaluate(describeApp);
  const record = {
    name,
    sheetName: findSheetName(sheetComponentNames),
    ...description,
  };
  test.info().annotations.push({
    type: ANNOTATION_TYPE,
    description: JSON.stringify(record),
  });
}

export function readCaptureRecords(testCase) {
  return testCase.annotations
    .filter(annotation => annotation.type === ANNOTATION_TYPE)
    .map(annotation => JSON.parse(annotation.description));
}
