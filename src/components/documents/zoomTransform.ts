export const MIN_SCALE = 1;
export const MAX_SCALE = 6;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A scale around the viewport's center, followed by a translation. */
export interface ZoomTransform extends Point {
  scale: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: MIN_SCALE, x: 0, y: 0 };

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Moves the content by `offset`, no further than its edges. */
export function applyPan({ scale, x, y }: ZoomTransform, offset: Point, viewport: Size): ZoomTransform {
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return { scale, x: clampValue(x + offset.x, -maxX, maxX), y: clampValue(y + offset.y, -maxY, maxY) };
}

/** Multiplies the scale by `factor`, keeping the content under `focalPoint` in place. */
export function applyZoom(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
  viewport: Size,
): ZoomTransform {
  const scale = clampValue(transform.scale * factor, MIN_SCALE, MAX_SCALE);
  const growth = scale / transform.scale - 1;
  const offset = {
    x: (viewport.width / 2 + transform.x - focalPoint.x) * growth,
    y: (viewport.height / 2 + transform.y - focalPoint.y) * growth,
  };
  return applyPan({ ...transform, scale }, offset, viewport);
}
