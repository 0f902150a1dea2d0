import {
  clampZoom,
  fitImage,
  INITIAL_ZOOM,
  MAX_SCALE,
  panZoom,
  scaleZoom,
} from '../../../src/screens/Original/zoom';

const LAYOUT = fitImage({ width: 400, height: 800 }, 0.5);
const CENTER = { x: 200, y: 400 };

it('keeps the focused corner in place', () => {
  expect(scaleZoom(INITIAL_ZOOM, 2, { x: 0, y: 0 }, LAYOUT)).toEqual({
    scale: 2,
    x: 200,
    y: 400,
  });
});

it('starts at the top of a page that is taller than the frame', () => {
  const layout = fitImage({ width: 400, height: 200 }, 0.5);

  expect(clampZoom(INITIAL_ZOOM, layout).y).toBe(300);
});

it('stops at the maximum scale', () => {
  expect(scaleZoom(INITIAL_ZOOM, 100, CENTER, LAYOUT).scale).toBe(MAX_SCALE);
});

it('stops panning at the image’s edge', () => {
  expect(panZoom({ scale: 2, x: 0, y: 0 }, 999, -999, LAYOUT)).toEqual({
    scale: 2,
    x: 200,
    y: -400,
  });
});
