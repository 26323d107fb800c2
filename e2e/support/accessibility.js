import axe from 'axe-core';

const MIN_TARGET_SIZE = 44;
const NAME_RULE_IDS = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'label',
  'link-name',
];

/** Runs in the page. Describes each element in `root` that violates one of the axe rules `ruleIds`. */
async function describeViolations(root, ruleIds) {
  function describeLowContrast({ element, any: [{ data }] }) {
    return `contrast ${data.contrastRatio} (${data.fgColor} on ${data.bgColor}): "${element.textContent}"`;
  }

  function describeUnnamedControl({ element }) {
    const componentNames = window.listComponentNames?.(element) ?? [];
    return `no name: ${[element.localName, ...componentNames.slice(0, 4)].join(' in ')}`;
  }

  const { violations } = await window.axe.run(root, {
    runOnly: ruleIds,
    resultTypes: ['violations'],
    elementRef: true,
    selectors: false,
    iframes: false,
  });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      id === 'color-contrast' ? describeLowContrast : describeUnnamedControl,
    ),
  );
}

async function runAxeRules(layer, ruleIds) {
  if (await layer.evaluate(() => !window.axe)) {
    await layer.evaluate(axe.source);
  }
  return layer.evaluate(describeViolations, ruleIds);
}

/** Runs in the page. Returns `{ name, hasRole, width, height }` for each control in `root`; the size includes `hitSlop`. */
function inspectControls(root) {
  const ROLE_SELECTOR = 'a[href], button, input, select, textarea, [role]';
  const CONTROL_SELECTOR =
    'a[href], button, input, select, textarea, [role=slider], [tabindex="0"]:not([role=none])';

  function getProp(element, propName) {
    return window.getComponentProp?.(element, propName);
  }

  function isTouchTarget(element) {
    return (
      element.checkVisibility({ visibilityProperty: true }) &&
      !element.closest('[aria-hidden=true]') &&
      getProp(element, 'accessible') !== false &&
      // The code field's one input covers these digit boxes, and receives their touches.
      element.dataset.testid !== 'otp-input' &&
      // WCAG exempts a link inside a sentence.
      getComputedStyle(element).display !== 'inline'
    );
  }

  function getHitSlop(element, side) {
    const hitSlop = getProp(element, 'hitSlop') ?? 0;
    return typeof hitSlop === 'number' ? hitSlop : (hitSlop[side] ?? 0);
  }

  function inspectControl(element) {
    const target = element.closest('label') ?? element;
    const { width, height } = target.getBoundingClientRect();
    return {
      name: element.ariaLabel ?? target.textContent,
      hasRole: element.matches(ROLE_SELECTOR),
      width: Math.round(
        width + getHitSlop(element, 'left') + getHitSlop(element, 'right'),
      ),
      height: Math.round(
        height + getHitSlop(element, 'top') + getHitSlop(element, 'bottom'),
      ),
    };
  }

  return [...root.querySelectorAll(CONTROL_SELECTOR)]
    .filter(isTouchTarget)
    .map(inspectControl);
}

/** Describes each text in `layer`, an element handle, whose contrast is below WCAG AA. */
export function findLowContrastTexts(layer) {
  return runAxeRules(layer, ['color-contrast']);
}

/** Describes each low contrast in `layer`, and each control that lacks a name, a role or the minimum size. */
export async function findAccessibilityProblems(layer) {
  const controls = await layer.evaluate(inspectControls);
  return [
    ...(await runAxeRules(layer, ['color-contrast', ...NAME_RULE_IDS])),
    ...controls
      .filter(({ hasRole }) => !hasRole)
      .map(({ name }) => `no role: "${name}"`),
    ...controls
      .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
      .map(({ name, width, height }) => `target ${width}x${height}: "${name}"`),
  ];
}
