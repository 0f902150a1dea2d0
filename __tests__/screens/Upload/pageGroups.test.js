import {
  groupPages,
  movePageUp,
  removePage,
  setAllBoundaries,
  toggleBoundary,
} from '../../../src/screens/Upload/pageGroups';

const PAGES = [
  { file: 'a', startsReport: true },
  { file: 'b', startsReport: true },
  { file: 'c', startsReport: false },
];

it('groups each page with the report before it', () => {
  expect(groupPages(PAGES)).toEqual([['a'], ['b', 'c']]);
});

it('joins all pages into one report', () => {
  expect(groupPages(setAllBoundaries(PAGES, false))).toEqual([['a', 'b', 'c']]);
});

it('separates a page from its report', () => {
  expect(groupPages(toggleBoundary(PAGES, 2))).toEqual([['a'], ['b'], ['c']]);
});

it('reorders the pages of a report', () => {
  expect(groupPages(movePageUp(PAGES, 2))).toEqual([['a'], ['c', 'b']]);
});

it('keeps a report apart when its first page is removed', () => {
  expect(groupPages(removePage(PAGES, 1))).toEqual([['a'], ['c']]);
});
