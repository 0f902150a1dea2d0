// A phone calls `onLayout` when a view moves; react-native-web does so only when it is resized.
// A virtualised list needs the current position of its rows to choose which ones to render.
const LIST_CONTENT_SELECTOR = '[data-testid=list] > div';

/** Returns the rows that a resize of `element` may have moved. */
function listMovedRows(element) {
  const content = [element, element.parentElement].find(candidate =>
    candidate?.matches(LIST_CONTENT_SELECTOR),
  );
  return content ? [...content.children] : [];
}

/** Call before the first render. */
export function reportMovedListRows() {
  window.ResizeObserver = class extends ResizeObserver {
    constructor(callback) {
      super((entries, observer) => {
        const movedRows = new Set(
          entries.flatMap(({ target }) => listMovedRows(target)),
        );
        entries.forEach(({ target }) => movedRows.delete(target));
        const movedEntries = [...movedRows].map(target => ({ target }));
        callback([...entries, ...movedEntries], observer);
      });
    }
  };
}
