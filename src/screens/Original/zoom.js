export const MIN_SCALE = 1;
export const MAX_SCALE = 6;
export const INITIAL_ZOOM = { scale: MIN_SCALE, x: 0, y: 0 };

function clampOffset(offset, contentLength, frameLength) {
  'worklet';
  const limit = Math.max(0, (contentLength - frameLength) / 2);
  return Math.min(Math.max(offset, -limit), limit);
}

/** Moves the image, but never so far that an edge comes off the frame. */
export function panZoom({ scale, x, y }, changeX, changeY, layout) {
  'worklet';
  return {
    scale,
    x: clampOffset(x + changeX, layout.imageWidth * scale, layout.width),
    y: clampOffset(y + changeY, layout.imageHeight * scale, layout.height),
  };
}

/** Scales by `factor` while the point under `focus` (in frame coordinates) stays in place. */
export function scaleZoom(zoom, factor, focus, layout) {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, MIN_SCALE), MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const changeX = (zoom.x - (focus.x - layout.width / 2)) * growth;
  const changeY = (zoom.y - (focus.y - layout.height / 2)) * growth;
  return panZoom({ scale, x: zoom.x, y: zoom.y }, changeX, changeY, layout);
}

/** Returns the frame's size and that of an image fitted inside it. */
export function fitImage({ width, height }, aspectRatio) {
  const imageWidth = Math.min(width, height * aspectRatio);
  return { width, height, imageWidth, imageHeight: imageWidth / aspectRatio };
}
