// The size, quality and name of the photos that the image picker returns.

const MAX_LONG_EDGE_PX = 2000;
export const JPEG_QUALITY = 0.8;

/** Scales a size down to a long edge of MAX_LONG_EDGE_PX. A smaller size is returned unchanged. */
export function getPhotoSize({ width, height }) {
  const scale = Math.min(1, MAX_LONG_EDGE_PX / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Returns a name with the current UTC time, such as `photo-2026-03-01-142530.jpg`. */
export function createPhotoName() {
  const timestamp = new Date().toISOString().slice(0, 19).replace('T', '-').replaceAll(':', '');
  return `photo-${timestamp}.jpg`;
}
