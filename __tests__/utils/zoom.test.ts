import { MAX_SCALE, NO_ZOOM, panZoom, scaleZoom } from '@utils/zoom';

const FRAME = { width: 400, height: 600 };
const CENTER = { x: 200, y: 300 };

it('keeps the content under the focal point in place', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 100, y: 300 }, FRAME)).toEqual({ scale: 2, x: 100, y: 0 });
});

it('limits the scale', () => {
  expect(scaleZoom(NO_ZOOM, 100, CENTER, FRAME).scale).toBe(MAX_SCALE);
});

it('recentres the content when it is zoomed all the way out', () => {
  expect(scaleZoom({ scale: 2, x: 150, y: 80 }, 0.1, CENTER, FRAME)).toEqual(NO_ZOOM);
});

it("stops a pan at the content's edges", () => {
  const zoom = panZoom({ scale: 2, x: 0, y: 0 }, { x: 999, y: -999 }, FRAME);

  expect(zoom).toEqual({ scale: 2, x: 200, y: -300 });
});
