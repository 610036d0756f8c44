/** The position of a shape's origin in the view box, and the shape's scale. */
export interface Placement {
  x: number;
  y: number;
  scale?: number;
}

export function formatTransform({ x, y, scale = 1 }: Placement): string {
  return `translate(${x} ${y}) scale(${scale})`;
}
