// Screens below the top of the stack stay in the DOM, so each locator keeps the last visible match.

/** A string `name` must match exactly; pass a RegExp to match part of a card's text. */
export function getControl(page, role, name) {
  return page
    .getByRole(role, { name, exact: true })
    .filter({ visible: true })
    .last();
}

export function getText(page, text) {
  return page.getByText(text).filter({ visible: true }).last();
}

export function pressButton(page, name) {
  return getControl(page, 'button', name).click();
}

export function selectTab(page, name) {
  return getControl(page, 'tab', name).click();
}

export function fillField(page, label, text) {
  return getControl(page, 'textbox', label).fill(text);
}

export async function pickDate(page, label, isoDate) {
  await pressButton(page, label);
  await page.getByLabel('date picker').fill(isoDate);
  await pressButton(page, label);
}

/** Presses the button that opens a file picker, and picks `files` (`{ name, mimeType, buffer }`). */
export async function pickFiles(page, buttonName, files) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(files);
}

export async function openScreen(page, routeName, params) {
  await page.waitForFunction(() => window.navigationRef?.isReady());
  await page.evaluate(
    args => window.navigationRef.navigate(...args),
    [routeName, params],
  );
}
