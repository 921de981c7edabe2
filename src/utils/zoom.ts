export type Size = { width: number; height: number };
type Point = { x: number; y: number };

/** A scale around the centre of the frame, followed by a translation. */
export type Zoom = Point & { scale: number };

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 5;

/** Moves the content by `change`, without pulling its edges inside `frame`. */
export function panZoom({ scale, x, y }: Zoom, change: Point, frame: Size): Zoom {
  'worklet';
  const maxX = (frame.width * (scale - 1)) / 2;
  const maxY = (frame.height * (scale - 1)) / 2;
  return {
    scale,
    x: Math.min(maxX, Math.max(-maxX, x + change.x)),
    y: Math.min(maxY, Math.max(-maxY, y + change.y)),
  };
}

/** Multiplies the scale by `factor`, keeping the content under `focalPoint` in place. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, frame: Size): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const growth = scale / zoom.scale - 1;
  const change = {
    x: (zoom.x + frame.width / 2 - focalPoint.x) * growth,
    y: (zoom.y + frame.height / 2 - focalPoint.y) * growth,
  };
  return panZoom({ ...zoom, scale }, change, frame);
}
