export const MIN_SCALE = 1;
export const MAX_SCALE = 6;
// Once clamped, the offset aligns a page that is taller than the frame at its top.
export const INITIAL_ZOOM = { scale: MIN_SCALE, x: 0, y: Infinity };

function clampOffset(offset, contentLength, frameLength) {
  'worklet';
  const limit = Math.max(0, (contentLength - frameLength) / 2);
  return Math.min(Math.max(offset, -limit), limit);
}

/** Limits the offset from the frame's centre, so that no edge of the image comes off the frame. */
export function clampZoom({ scale, x, y }, layout) {
  'worklet';
  return {
    scale,
    x: clampOffset(x, layout.width * scale, layout.width),
    y: clampOffset(y, layout.imageHeight * scale, layout.height),
  };
}

export function panZoom(zoom, changeX, changeY, layout) {
  'worklet';
  const { scale, x, y } = clampZoom(zoom, layout);
  return clampZoom({ scale, x: x + changeX, y: y + changeY }, layout);
}

/** Scales by `factor` while the point under `focus` (in frame coordinates) stays in place. */
export function scaleZoom(zoom, factor, focus, layout) {
  'worklet';
  const { x, y } = clampZoom(zoom, layout);
  const scale = Math.min(Math.max(zoom.scale * factor, MIN_SCALE), MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const changeX = (x - (focus.x - layout.width / 2)) * growth;
  const changeY = (y - (focus.y - layout.height / 2)) * growth;
  return clampZoom({ scale, x: x + changeX, y: y + changeY }, layout);
}

/** Returns the frame's size and the height of an image that fills its width. */
export function fitImage({ width, height }, aspectRatio) {
  return { width, height, imageHeight: width / aspectRatio };
}
