// Scrolls and measures the virtualised list of the screen on top.
import { expect } from '@playwright/test';

const SCROLL_FRAME_COUNT = 90;
// 1,500 pt a second at 60 frames a second: a brisk swipe.
const SCROLL_STEP = 25;

/** Runs in the page. Scrolls the list one step a frame, and counts the frames that show a spacer in place of rows. */
async function scrollAndCount(lists, { frameCount, step }) {
  const scroller = lists.findLast(list => !list.closest('[aria-hidden=true]'));
  const viewport = scroller.getBoundingClientRect();
  const isVisible = element => {
    const { top, bottom, height } = element.getBoundingClientRect();
    return height > 0 && bottom > viewport.top + 1 && top < viewport.bottom - 1;
  };
  const isSpacer = cell => cell.style.height !== '' && !cell.hasChildNodes();

  let blankFrameCount = 0;
  for (let frame = 0; frame < frameCount; frame += 1) {
    scroller.scrollTop += step;
    await new Promise(requestAnimationFrame);
    const cells = [...scroller.firstChild.children];
    blankFrameCount += cells.filter(isSpacer).some(isVisible) ? 1 : 0;
  }
  const rows = [...scroller.querySelectorAll('[data-testid=list-row]')];
  return {
    blankFrameCount,
    renderedCount: rows.length,
    visibleCount: rows.filter(isVisible).length,
  };
}

const measureList = (page, frameCount) =>
  page
    .getByTestId('list')
    .evaluateAll(scrollAndCount, { frameCount, step: SCROLL_STEP });

/** Returns `{ renderedCount, visibleCount }`. */
export function countRows(page) {
  return measureList(page, 0);
}

/** Returns `{ blankFrameCount }`. */
export function scrollList(page) {
  return measureList(page, SCROLL_FRAME_COUNT);
}

export function scrollToStart(page) {
  return page
    .getByTestId('list')
    .evaluateAll(lists => lists.forEach(list => (list.scrollTop = 0)));
}

/** Scrolls the list on top until it has rendered `row`, and clicks that. */
export async function clickRow(row) {
  const list = row.page().getByTestId('list').filter({ visible: true }).last();
  await expect(async () => {
    const isRendered = await row.isVisible();
    if (!isRendered) {
      await list.evaluate(element => {
        const { scrollTop, scrollHeight, clientHeight } = element;
        const isAtEnd = scrollTop + clientHeight >= scrollHeight - 1;
        element.scrollTop = isAtEnd ? 0 : scrollTop + clientHeight / 2;
      });
    }
    expect(isRendered, `${row} is rendered`).toBe(true);
    // The list unmounts an off-screen row of its first render, which must restart the search.
    await row.scrollIntoViewIfNeeded({ timeout: 2_000 });
  }).toPass({ timeout: 30_000, intervals: [150] });
  await row.click();
}
