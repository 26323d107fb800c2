/**
 * Runs in the page. Returns `{ element, text, problem }` for each displayed text and placeholder.
 * `problem` is "truncated", "overflows", "splits a word", or undefined.
 */
export function inspectTexts() {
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
      overflow !== 'visible' &&
      (element.scrollWidth > element.clientWidth ||
        element.scrollHeight - element.clientHeight > parseFloat(fontSize) / 2)
    );
  }

  function isOutsideAncestor(rect, element) {
    if (!element || /auto|scroll/.test(getComputedStyle(element).overflowX)) {
      return false;
    }
    const { left, right, width } = element.getBoundingClientRect();
    const isOutside =
      rect.left < left - TOLERANCE_PX || rect.right > right + TOLERANCE_PX;
    return (
      (width > 0 && isOutside) || isOutsideAncestor(rect, element.parentElement)
    );
  }

  function findTextProblem(node) {
    const rectsByWord = Array.from(node.data.matchAll(/[\p{L}\d]+/gu), match =>
      getTextRects(node, match.index, match.index + match[0].length),
    );
    if (isTruncated(node.parentElement)) {
      return 'truncated';
    }
    if (
      rectsByWord
        .flat()
        .some(rect => isOutsideAncestor(rect, node.parentElement))
    ) {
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
      ? 'truncated'
      : undefined;
  }

  function inspectElement(element) {
    if (element.matches('input[placeholder]')) {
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

  return [...document.body.querySelectorAll(':not(textarea)')]
    .filter(element =>
      element.checkVisibility({
        opacityProperty: true,
        visibilityProperty: true,
      }),
    )
    .flatMap(inspectElement);
}
