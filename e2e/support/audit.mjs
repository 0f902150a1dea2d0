// Checks a rendered screen for access and layout defects.
import AxeBuilder from '@axe-core/playwright';

const MIN_TARGET_SIZE = 44;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
// These rules concern a web page's keyboard use, which the phone does not have.
const WEB_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus'];
const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]';
// i18next renders a missing key as `section.key`, and a missing value as `{{name}}`.
const RAW_TEXT_PATTERN = /^(\w+:)?[a-z]\w+(\.\w+)+$|\{\{|\bundefined\b|\bNaN\b/;
const FILE_NAME_PATTERN = /\.(pdf|png|jpg)$/;

async function findWcagViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .disableRules(WEB_ONLY_RULES)
    // The app has no frames, so axe needs no second page to merge their results.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

/** Runs in the page. Measures the controls and texts of the screen on top. */
function measureElements(controlSelector) {
  const isShown = element =>
    element.offsetHeight > 0 &&
    element.checkVisibility({ opacityProperty: true }) &&
    !element.closest('[aria-hidden=true]');
  const isInHorizontalScroller = element =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement));
  // A profile's name may be truncated in a button whose label has all of it.
  const isSpokenByButton = element =>
    element.closest('[role=button]')?.ariaLabel?.includes(element.textContent);
  // A word that is wider than its box wraps at any letter.
  const hasBrokenWord = element =>
    [...element.childNodes]
      .filter(node => node.nodeType === Node.TEXT_NODE)
      .some(node =>
        [...node.data.matchAll(/[\p{L}\p{N}]+/gu)].some(
          ({ 0: word, index }) => {
            const range = document.createRange();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            const lineTops = [...range.getClientRects()].map(({ top }) => top);
            return new Set(lineTops).size > 1;
          },
        ),
      );
  const measure = element => {
    const { width, height, left, right } = element.getBoundingClientRect();
    return {
      label: element.ariaLabel ?? element.textContent,
      width: Math.round(width),
      height: Math.round(height),
      isOffScreen:
        (left < -1 || right > window.innerWidth + 1) &&
        !isInHorizontalScroller(element),
      isClipped:
        element.scrollWidth > element.clientWidth + 1 &&
        !isSpokenByButton(element),
      hasBrokenWord: hasBrokenWord(element),
      isCalendarDay: element.dataset.testid === 'calendar-day',
    };
  };
  const measureAll = selector =>
    [...document.querySelectorAll(selector)].filter(isShown).map(measure);
  // react-native-web gives every outermost Text `dir="auto"`.
  return {
    controls: measureAll(controlSelector),
    texts: measureAll('[dir=auto]:not(input, textarea)'),
  };
}

function isTooSmall({ width, height, isCalendarDay }, screenWidth) {
  // Seven 44 pt columns and the card's padding need a screen of 375 pt.
  const isWidthExempt = isCalendarDay && screenWidth < 375;
  return (
    height < MIN_TARGET_SIZE || (width < MIN_TARGET_SIZE && !isWidthExempt)
  );
}

// An e-mail address or a file name can be longer than any line.
function hasAvoidableBreak({ label, hasBrokenWord }) {
  return (
    hasBrokenWord && !label.includes('@') && !FILE_NAME_PATTERN.test(label)
  );
}

function isRawText({ label }) {
  return RAW_TEXT_PATTERN.test(label) && !FILE_NAME_PATTERN.test(label);
}

/** Returns a description of each defect in roles, labels, contrast, target size, overflow and translation. */
export async function findScreenDefects(page) {
  const { controls, texts } = await page.evaluate(
    measureElements,
    CONTROL_SELECTOR,
  );
  const elements = [...controls, ...texts];
  const describeAll = (defect, failedElements) =>
    failedElements.map(
      ({ label, width, height }) => `${defect}: "${label}" ${width}x${height}`,
    );
  return [
    ...(await findWcagViolations(page)),
    ...describeAll(
      'target-size',
      controls.filter(control =>
        isTooSmall(control, page.viewportSize().width),
      ),
    ),
    ...describeAll(
      'off-screen',
      elements.filter(element => element.isOffScreen),
    ),
    ...describeAll(
      'clipped-text',
      texts.filter(text => text.isClipped),
    ),
    ...describeAll('broken-word', texts.filter(hasAvoidableBreak)),
    ...describeAll('raw-text', elements.filter(isRawText)),
  ];
}
