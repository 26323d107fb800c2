const LARGE_FONT_SCALE = 1.5;

/**
 * Runs in the page. Scales each font size and line height as a phone does, and returns the animations that
 * hold the new values. An animation overrides the inline style, which React owns, without changing it.
 */
function scaleTexts(fontScale) {
  function getProp(element, propName) {
    return window.getComponentProp?.(element, propName);
  }

  function hasText(element) {
    return (
      element.matches('input, textarea') ||
      [...element.childNodes].some(node => node.nodeType === Node.TEXT_NODE)
    );
  }

  function getTextScale(element) {
    return getProp(element, 'allowFontScaling') === false
      ? 1
      : Math.min(
          fontScale,
          getProp(element, 'maxFontSizeMultiplier') || Infinity,
        );
  }

  function getFittingScale(element) {
    // Both widths are rounded, so one more pixel ensures the fit.
    return (element.clientWidth - 1) / element.scrollWidth;
  }

  function shouldShrink(element) {
    return (
      getProp(element, 'adjustsFontSizeToFit') &&
      element.scrollWidth > element.clientWidth
    );
  }

  function buildKeyframe(element, scale) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: `calc(${fontSize} * ${scale})`,
      lineHeight:
        lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
    };
  }

  function applyScale(elements, getScale) {
    // Read every size first: a nested text inherits from its parent, and would be scaled twice.
    const keyframes = elements.map(element =>
      buildKeyframe(element, getScale(element)),
    );
    return elements.map((element, index) =>
      element.animate(keyframes[index], { fill: 'forwards' }),
    );
  }

  const textElements = [...document.body.querySelectorAll('*')].filter(
    element => hasText(element) && element.checkVisibility(),
  );
  return [
    ...applyScale(textElements, getTextScale),
    ...applyScale(textElements.filter(shouldShrink), getFittingScale),
  ];
}

/** A server-rendered page has no `setFontScale`. */
function setFontScale(page, fontScale) {
  return page.evaluate(async scale => {
    window.setFontScale?.(scale);
    await new Promise(requestAnimationFrame);
  }, fontScale);
}

/** Calls `action` while the page imitates a phone's large-text setting. */
export async function runWithLargeText(page, action) {
  await setFontScale(page, LARGE_FONT_SCALE);
  const animations = await page.evaluateHandle(scaleTexts, LARGE_FONT_SCALE);
  await action();
  await animations.evaluate(items => items.forEach(item => item.cancel()));
  await setFontScale(page, 1);
}
