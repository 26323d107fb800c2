// react-native-web drops the props that only a phone applies, and the DOM does not name components.
// The screenshot checks read both from React's fiber tree, as React DevTools does.

function listAncestorFibers(element) {
  const fiberKey = Object.keys(element).find(key =>
    key.startsWith('__reactFiber$'),
  );
  const fibers = [];
  for (let fiber = element[fiberKey]?.return; fiber; fiber = fiber.return) {
    fibers.push(fiber);
  }
  return fibers;
}

/** Returns the names of the function components that contain `element`, innermost first. */
export function listComponentNames(element) {
  return (
    listAncestorFibers(element)
      .filter(fiber => typeof fiber.type === 'function')
      // The bundler appends "$1" to a name that two modules declare.
      .map(fiber => fiber.type.name.replace(/\$\d+$/, ''))
  );
}

/** Returns the prop `propName`, such as `hitSlop`, of the component that renders `element`. */
export function getComponentProp(element, propName) {
  const fibers = listAncestorFibers(element);
  const parentIndex = fibers.findIndex(fiber => typeof fiber.type === 'string');
  return fibers
    .slice(0, parentIndex)
    .map(fiber => fiber.memoizedProps?.[propName])
    .find(value => value !== undefined);
}
