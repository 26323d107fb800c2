// Each check must report a page that has its fault.
import { findAccessibilityProblems } from '../support/accessibility.js';
import { findClippedTexts } from '../support/clippedText.js';
import { runWithLargeText } from '../support/largeText.js';
import { expect, test } from '../support/test.js';

async function loadBody(page, html) {
  await page.setContent(html);
  return page.evaluateHandle(() => document.body);
}

test('reports text with a low contrast', async ({ page }) => {
  const body = await loadBody(page, '<p style="color: #777">Faint</p>');

  expect(await findAccessibilityProblems(body)).toEqual([
    'contrast 4.47 (#777777 on #ffffff): "Faint"',
  ]);
});

test('reports a control without a name', async ({ page }) => {
  const body = await loadBody(page, '<button style="padding: 22px"></button>');

  expect(await findAccessibilityProblems(body)).toEqual(['no name: button']);
});

test('reports a control without a role', async ({ page }) => {
  const body = await loadBody(
    page,
    '<div tabindex="0" style="height: 44px">Save</div>',
  );

  expect(await findAccessibilityProblems(body)).toEqual(['no role: "Save"']);
});

test('reports a target below 44 points', async ({ page }) => {
  const body = await loadBody(
    page,
    '<button style="width: 80px; height: 43px">Save</button>',
  );

  expect(await findAccessibilityProblems(body)).toEqual([
    'target 80x43: "Save"',
  ]);
});

test('reports large text that overflows a fixed height', async ({ page }) => {
  const body = await loadBody(
    page,
    '<p style="height: 20px; font: 16px/26px sans-serif">Total</p>',
  );

  await runWithLargeText(page, async () => {
    expect(await findClippedTexts(body)).toEqual(['overflows: "Total"']);
  });
});
