import { DEFAULT_LANGUAGE } from '@dandali/common/languages.js';
import {
  APP_LOCALE_DIRECTORIES,
  readTranslations,
} from '@dandali/dev/testing/translations.js';

const APP_TEXTS = new Set(
  readTranslations(APP_LOCALE_DIRECTORIES, DEFAULT_LANGUAGE).values(),
);

/**
 * Runs in the page. Returns `{ element, text, problem }` for each displayed text and placeholder in `root`.
 * `problem` is "truncated", "overflows", "splits a word", "long placeholder", or undefined.
 */
export function inspectTexts(root = document.body) {
  const TOLERANCE_PX = 1;

  function getTextRects(node, start = 0, end = node.length) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(rect => rect.width > 0);
  }

  function isTruncated(element) {
    const { overflow, fontSize } = getComputedStyle(element);
    return (
      !/visible|auto|scroll/.test(overflow) &&
      (element.scrollWidth > element.clientWidth ||
        element.scrollHeight - element.clientHeight > parseFloat(fontSize) / 2)
    );
  }

  /** Returns the boxes that must contain the text of `element`. A scrolling or positioned box may exceed its parent. */
  function listContainerRects(element) {
    if (!element || /auto|scroll/.test(getComputedStyle(element).overflow)) {
      return [];
    }
    const rect = element.getBoundingClientRect();
    return /absolute|fixed/.test(getComputedStyle(element).position)
      ? [rect]
      : [rect, ...listContainerRects(element.parentElement)];
  }

  function isOutside(textRect, containerRect) {
    // The box of a font is taller than its glyphs.
    const verticalTolerancePx = textRect.height / 4;
    return (
      textRect.left < containerRect.left - TOLERANCE_PX ||
      textRect.right > containerRect.right + TOLERANCE_PX ||
      textRect.top < containerRect.top - verticalTolerancePx ||
      textRect.bottom > containerRect.bottom + verticalTolerancePx
    );
  }

  function isOverflowing(element, textRects) {
    return listContainerRects(element)
      .filter(containerRect => containerRect.width > 0)
      .some(containerRect =>
        textRects.some(textRect => isOutside(textRect, containerRect)),
      );
  }

  function findTextProblem(node) {
    const rectsByWord = Array.from(node.data.matchAll(/[\p{L}\d]+/gu), match =>
      getTextRects(node, match.index, match.index + match[0].length),
    );
    if (isTruncated(node.parentElement)) {
      return 'truncated';
    }
    if (isOverflowing(node.parentElement, rectsByWord.flat())) {
      return 'overflows';
    }
    return rectsByWord.some(rects => rects.length > 1)
      ? 'splits a word'
      : undefined;
  }

  function findPlaceholderProblem(input) {
    const { font, paddingLeft, paddingRight } = getComputedStyle(input);
    const canvasContext = document.createElement('canvas').getContext('2d');
    canvasContext.font = font;
    const availableWidth =
      input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    return canvasContext.measureText(input.placeholder).width >
      availableWidth + TOLERANCE_PX
      ? 'long placeholder'
      : undefined;
  }

  function inspectElement(element) {
    if (element.matches('input:placeholder-shown')) {
      return [
        {
          element,
          text: element.placeholder,
          problem: findPlaceholderProblem(element),
        },
      ];
    }
    return [...element.childNodes]
      .filter(node => node.nodeType === Node.TEXT_NODE)
      .map(node => ({
        element,
        text: node.data,
        problem: findTextProblem(node),
      }));
  }

  // An inactive tab stays laid out, under aria-hidden.
  return [...root.querySelectorAll(':not(textarea, [aria-hidden=true] *)')]
    .filter(element =>
      element.checkVisibility({
        opacityProperty: true,
        visibilityProperty: true,
      }),
    )
    .flatMap(inspectElement);
}

/** Runs in the page. A server-rendered page has no `getComponentProp`. */
function listProblems(results) {
  return results
    .filter(({ problem }) => problem)
    .filter(
      ({ element }) =>
        // A box of one pixel holds text for screen readers only.
        element.clientWidth !== 1 &&
        !window.getComponentProp?.(element, 'adjustsFontSizeToFit'),
    )
    .map(({ element, text, problem }) => ({
      text,
      problem,
      hasLineLimit: [element, element.parentElement].some(textElement => {
        const { textOverflow, webkitLineClamp } = getComputedStyle(textElement);
        return textOverflow === 'ellipsis' || webkitLineClamp !== 'none';
      }),
    }));
}

/**
 * Describes each clipped text in `layer`, an element handle. A line limit may shorten what a member wrote,
 * but not the app's own labels.
 */
export async function findClippedTexts(layer) {
  const results = await layer.evaluateHandle(inspectTexts);
  const problems = await results.evaluate(listProblems);
  return problems
    .filter(({ text, hasLineLimit }) => !hasLineLimit || APP_TEXTS.has(text))
    .map(({ text, problem }) => `${problem}: "${text}"`);
}

/** A placeholder cannot wrap, and large text may shorten it. */
export async function findClippedLargeTexts(layer) {
  const problems = await findClippedTexts(layer);
  return problems.filter(problem => !problem.startsWith('long placeholder'));
}
