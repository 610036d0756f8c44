export const PLAN_WIDTH_PX = 1_200;
export const PLAN_HEIGHT_PX = 1_600;

const WALL_COLOR = '#3F4650';
const RAIL_COLOR = '#8A929C';
const FILL_COLORS = {
  concrete: '#F1F2F4',
  bedding: '#F6EBCF',
  feed: '#DCEBC6',
  water: '#BFE3F5',
  room: '#E3E7EE',
  alley: '#FFFFFF',
  slats: 'url(#slats)',
};

/** In pixels of the plan image. */
export type Rectangle = [x: number, y: number, width: number, height: number];

export function drawArea([x, y, width, height]: Rectangle, fill: keyof typeof FILL_COLORS, radius = 0): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${FILL_COLORS[fill]}"
    stroke="${RAIL_COLOR}" stroke-width="3"/>`;
}

export function drawWall([x, y, width, height]: Rectangle): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="none" stroke="${WALL_COLOR}" stroke-width="12"/>`;
}

/** Cuts an opening into the horizontal wall at `y`. */
export function drawDoor(x: number, y: number, width: number): string {
  return `<path d="M${x} ${y}h${width}" stroke="${FILL_COLORS.alley}" stroke-width="16"/>
    <path d="M${x} ${y}h${width}" stroke="${WALL_COLOR}" stroke-width="4" stroke-dasharray="14 10"/>`;
}

export function drawLabel(text: string, x: number, y: number, rotationDeg = 0): string {
  return `<text transform="translate(${x} ${y}) rotate(${rotationDeg})" y="10" text-anchor="middle" font-size="28"
    font-family="Helvetica, Arial, sans-serif" letter-spacing="3" fill="#5C6470">${text}</text>`;
}

/** Divides the area into `stallCount` stalls, one below the other. `slantPx` angles the dividers. */
export function drawStalls(area: Rectangle, stallCount: number, slantPx = 0): string {
  const [x, y, width, height] = area;
  const dividers = Array.from({ length: stallCount - 1 }, (_, index) => {
    return `M${x} ${y + ((index + 1) * height) / stallCount - slantPx / 2}l${width} ${slantPx}`;
  });
  return `${drawArea(area, 'bedding')}<path d="${dividers.join('')}" stroke="${RAIL_COLOR}" stroke-width="3"/>`;
}

/** Returns the SVG document of a building: its floor, `interior`, the outer wall and then `doors`. */
export function drawBuilding(interior: string[], doors: string[]): string {
  const outline: Rectangle = [40, 40, PLAN_WIDTH_PX - 80, PLAN_HEIGHT_PX - 80];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PLAN_WIDTH_PX}" height="${PLAN_HEIGHT_PX}">
    <defs><pattern id="slats" width="16" height="16" patternUnits="userSpaceOnUse">
      <rect width="16" height="16" fill="${FILL_COLORS.concrete}"/><rect width="16" height="2" fill="#D9DDE2"/>
    </pattern></defs>
    <rect width="100%" height="100%" fill="${FILL_COLORS.alley}"/>
    ${drawArea(outline, 'concrete')}${interior.join('')}${drawWall(outline)}${doors.join('')}
  </svg>`;
}
