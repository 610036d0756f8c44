// These functions are worklets: gestures and animated styles call them on the UI thread.

export const MIN_SCALE = 1;
export const MAX_SCALE = 10;

/** In points. It keeps a marker at the edge of the plan inside the viewport. */
export const PLAN_MARGIN = 16;

/** In points. It gives each marker a touch target of 48 points. */
const TOUCH_RADIUS = 24;

/** In points, from the top left corner of the viewport in every language. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Fractions of the plan's width and height, as a device stores them. */
export interface Position {
  posX: number;
  posY: number;
}

export interface MarkerPosition extends Position {
  deviceId: string;
}

/** `plan` is the displayed size at scale 1. */
export interface PlanLayout {
  viewport: Size;
  plan: Size;
}

/** `offset` is the distance of the plan's center from the viewport's center. */
export interface PlanProjection extends PlanLayout {
  scale: number;
  offset: Point;
}

function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function calculatePlanLayout(viewport: Size, aspectRatio: number): PlanLayout {
  const width = Math.min(viewport.width - 2 * PLAN_MARGIN, (viewport.height - 2 * PLAN_MARGIN) * aspectRatio);
  return { viewport, plan: { width: Math.max(width, 1), height: Math.max(width, 1) / aspectRatio } };
}

export function convertToPoint({ viewport, plan, scale, offset }: PlanProjection, { posX, posY }: Position): Point {
  'worklet';
  return {
    x: viewport.width / 2 + offset.x + (posX - 0.5) * plan.width * scale,
    y: viewport.height / 2 + offset.y + (posY - 0.5) * plan.height * scale,
  };
}

/** A point beside the plan gives the nearest position on its edge. */
export function convertToPosition(projection: PlanProjection, { x, y }: Point): Position {
  'worklet';
  const { plan, scale } = projection;
  const origin = convertToPoint(projection, { posX: 0, posY: 0 });
  return {
    posX: clampNumber((x - origin.x) / (plan.width * scale), 0, 1),
    posY: clampNumber((y - origin.y) / (plan.height * scale), 0, 1),
  };
}

/** Moves the plan by `change`, but not so far that it leaves the viewport. */
export function panProjection(projection: PlanProjection, change: Point): PlanProjection {
  'worklet';
  const { plan, scale, offset } = projection;
  const maxX = (plan.width * (scale - 1)) / 2;
  const maxY = (plan.height * (scale - 1)) / 2;
  const x = clampNumber(offset.x + change.x, -maxX, maxX);
  const y = clampNumber(offset.y + change.y, -maxY, maxY);
  return { ...projection, offset: { x, y } };
}

/** Multiplies the scale by `factor` and keeps the position under `focalPoint` where it is. */
export function zoomProjection(projection: PlanProjection, factor: number, focalPoint: Point): PlanProjection {
  'worklet';
  const scale = clampNumber(projection.scale * factor, MIN_SCALE, MAX_SCALE);
  const growth = scale / projection.scale - 1;
  const center = convertToPoint(projection, { posX: 0.5, posY: 0.5 });
  const change = { x: (center.x - focalPoint.x) * growth, y: (center.y - focalPoint.y) * growth };
  return panProjection({ ...projection, scale }, change);
}

/** Returns the nearest marker within the touch radius, so that overlapping markers can each be reached. */
export function findMarkerAt(
  projection: PlanProjection,
  markers: MarkerPosition[],
  point: Point,
): MarkerPosition | null {
  'worklet';
  let nearestMarker: MarkerPosition | null = null;
  let nearestDistance = TOUCH_RADIUS;
  for (const marker of markers) {
    const { x, y } = convertToPoint(projection, marker);
    const distance = Math.hypot(x - point.x, y - point.y);
    if (distance > nearestDistance) continue;
    nearestMarker = marker;
    nearestDistance = distance;
  }
  return nearestMarker;
}

/** Returns null for a point below the viewport, where the tray of unplaced devices is. */
export function getDropPosition(projection: PlanProjection, point: Point): Position | null {
  'worklet';
  return point.y > projection.viewport.height ? null : convertToPosition(projection, point);
}
