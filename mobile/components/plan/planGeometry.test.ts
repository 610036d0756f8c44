import * as fc from 'fast-check';
import {
  calculatePlanLayout,
  convertToPoint,
  convertToPosition,
  findMarkerAt,
  panProjection,
  zoomProjection,
} from './planGeometry';

// The plan covers the points 16..416 horizontally and 200..400 vertically.
const PROJECTION = {
  viewport: { width: 432, height: 600 },
  plan: { width: 400, height: 200 },
  scale: 1,
  offset: { x: 0, y: 0 },
};

const coordinates = fc.double({ min: 0, max: 1, noNaN: true });
const positions = fc.record({ posX: coordinates, posY: coordinates });

test.each([
  [2, { width: 400, height: 200 }],
  [0.5, { width: 284, height: 568 }],
])('fits a plan with the aspect ratio %d inside the margin', (aspectRatio, expectedSize) => {
  expect(calculatePlanLayout({ width: 432, height: 600 }, aspectRatio).plan).toEqual(expectedSize);
});

test('converts a point beside the plan to the nearest position on its edge', () => {
  expect(convertToPosition(PROJECTION, { x: 116, y: 590 })).toEqual({ posX: 0.25, posY: 1 });
});

test('keeps the position under the fingers through any sequence of enlargements', () => {
  const zooms = fc.array(fc.tuple(positions, fc.double({ min: 1, max: 4, noNaN: true })), { minLength: 1 });
  fc.assert(
    fc.property(zooms, (steps) => {
      let projection = PROJECTION;
      for (const [position, factor] of steps) {
        const focalPoint = convertToPoint(projection, position);
        projection = zoomProjection(projection, factor, focalPoint);
        expect(convertToPosition(projection, focalPoint)).toEqual({
          posX: expect.closeTo(position.posX, 9),
          posY: expect.closeTo(position.posY, 9),
        });
      }
    }),
  );
});

test('limits the scale to 10', () => {
  expect(zoomProjection(PROJECTION, 50, { x: 216, y: 300 }).scale).toBe(10);
});

test('centers the plan again when it is zoomed out completely', () => {
  const zoomedIn = zoomProjection(PROJECTION, 4, { x: 20, y: 210 });

  const zoomedOut = zoomProjection(zoomedIn, 0.1, { x: 400, y: 390 });

  expect(convertToPoint(zoomedOut, { posX: 0, posY: 0 })).toEqual({ x: 16, y: 200 });
});

test('stops a pan at the edge of the plan', () => {
  const projection = panProjection({ ...PROJECTION, scale: 3 }, { x: 5_000, y: -5_000 });

  expect(convertToPoint(projection, { posX: 0, posY: 1 })).toEqual({ x: 16, y: 400 });
});

test.each([
  [191, undefined],
  [192, 'left'],
  [225, 'left'],
  [227, 'right'],
])('resolves a touch at x = %d, beside markers at 216 and 236, to %s', (x, expectedId) => {
  const markers = [
    { deviceId: 'left', posX: 0.5, posY: 0.5 },
    { deviceId: 'right', posX: 0.55, posY: 0.5 },
  ];

  expect(findMarkerAt(PROJECTION, markers, { x, y: 300 })?.deviceId).toBe(expectedId);
});
