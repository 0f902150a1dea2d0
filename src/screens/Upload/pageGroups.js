/**
 * A page is `{ file, startsReport }`. The first page starts a report whatever its flag.
 * Returns the files of each report.
 */
export function groupPages(pages) {
  const reports = [];
  for (const { file, startsReport } of pages) {
    if (startsReport || reports.length === 0) {
      reports.push([]);
    }
    reports.at(-1).push(file);
  }
  return reports;
}

export const setAllBoundaries = (pages, startsReport) =>
  pages.map(page => ({ ...page, startsReport }));

export const toggleBoundary = (pages, index) =>
  pages.map((page, pageIndex) =>
    pageIndex === index ? { ...page, startsReport: !page.startsReport } : page,
  );

/** Swaps a file with the one before it. The boundaries stay where they are. */
export function movePageUp(pages, index) {
  const files = pages.map(page => page.file);
  [files[index - 1], files[index]] = [files[index], files[index - 1]];
  return pages.map((page, pageIndex) => ({ ...page, file: files[pageIndex] }));
}

/** When a report loses its first page, its second page starts it. */
export function removePage(pages, index) {
  const { startsReport } = pages[index];
  return pages
    .map((page, pageIndex) =>
      pageIndex === index + 1 && startsReport
        ? { ...page, startsReport }
        : page,
    )
    .filter((_page, pageIndex) => pageIndex !== index);
}
