import { drawArea, drawBuilding, drawDoor, drawLabel, drawStalls, drawWall, type Rectangle } from './planElements';

const FEED_ALLEY_DOORS = [drawDoor(520, 40, 160), drawDoor(520, 1560, 160)];

function drawFeedAlley(): string[] {
  return [
    drawArea([490, 40, 220, 1520], 'alley'),
    drawArea([490, 90, 36, 1420], 'feed'),
    drawArea([674, 90, 36, 1420], 'feed'),
    drawLabel('FEED ALLEY', 600, 560, -90),
  ];
}

function drawPen(area: Rectangle, label: string): string[] {
  const [x, y, width, height] = area;
  return [
    drawArea(area, 'bedding'),
    drawArea([x + width / 2 - 50, y + height - 38, 100, 26], 'water', 13),
    drawLabel(label, x + width / 2, y + 44),
  ];
}

function drawRoom(area: Rectangle, label: string): string[] {
  const [x, y, width, height] = area;
  return [drawArea(area, 'room'), drawWall(area), drawLabel(label, x + width / 2, y + height - 48)];
}

/** Two rows of stalls with a crossover, for one side of the feed alley. */
function drawStallRows(x: number): string[] {
  return [x, x + 200].flatMap((rowX) => [
    drawStalls([rowX, 130, 110, 590], 11),
    drawStalls([rowX, 880, 110, 590], 11),
    drawArea([rowX + 10, 730, 90, 26], 'water', 13),
  ]);
}

export function drawFreeStallPlan(): string {
  return drawBuilding(
    [
      drawArea([40, 40, 450, 1520], 'slats'),
      drawArea([710, 40, 450, 1520], 'slats'),
      ...drawStallRows(46),
      ...drawStallRows(844),
      ...drawFeedAlley(),
      drawLabel('WEST STALLS', 265, 88),
      drawLabel('EAST STALLS', 935, 88),
    ],
    FEED_ALLEY_DOORS,
  );
}

export function drawParlourPlan(): string {
  return drawBuilding(
    [
      drawArea([200, 40, 800, 560], 'slats'),
      drawLabel('HOLDING PEN', 600, 100),
      drawLabel('RETURN LANE', 120, 620, -90),
      drawLabel('RETURN LANE', 1080, 620, 90),
      drawArea([200, 600, 800, 620], 'alley'),
      drawStalls([300, 640, 190, 540], 8, -70),
      drawStalls([710, 640, 190, 540], 8, 70),
      drawArea([490, 640, 220, 540], 'room'),
      drawLabel('MILKING PIT', 600, 1060, -90),
      ...drawRoom([40, 1220, 520, 340], 'MILK ROOM'),
      drawArea([130, 1290, 340, 150], 'water', 75),
      ...drawRoom([560, 1220, 300, 340], 'PLANT'),
      ...drawRoom([860, 1220, 300, 340], 'OFFICE'),
    ],
    [drawDoor(440, 40, 320), drawDoor(420, 1220, 90), drawDoor(610, 1220, 90), drawDoor(895, 1220, 90)],
  );
}

export function drawGroupPenPlan(): string {
  const pens = [40, 420, 800, 1180].flatMap((y, rowIndex) => [
    ...drawPen([40, y, 450, 380], `PEN ${2 * rowIndex + 1}`),
    ...drawPen([710, y, 450, 380], `PEN ${2 * rowIndex + 2}`),
  ]);
  return drawBuilding([...pens, ...drawFeedAlley()], FEED_ALLEY_DOORS);
}

export function drawLambingPlan(): string {
  return drawBuilding(
    [
      ...drawPen([40, 40, 450, 760], 'EWES 1'),
      ...drawPen([40, 800, 450, 760], 'EWES 2'),
      drawStalls([710, 130, 150, 840], 7),
      drawStalls([1010, 130, 150, 840], 7),
      drawLabel('LAMBING PENS', 935, 88),
      ...drawPen([710, 1040, 450, 520], 'NURSERY'),
      ...drawFeedAlley(),
    ],
    FEED_ALLEY_DOORS,
  );
}

export function drawLoftPlan(): string {
  const drawBaleStack = (x: number, y: number, fill: 'feed' | 'bedding'): string[] =>
    Array.from({ length: 12 }, (_, index) =>
      drawArea([x + (index % 2) * 170, y + Math.floor(index / 2) * 80, 160, 70], fill, 10),
    );
  return drawBuilding(
    [
      drawLabel('HAY', 255, 100),
      ...drawBaleStack(90, 140, 'feed'),
      ...drawBaleStack(90, 680, 'feed'),
      drawLabel('STRAW', 945, 100),
      ...drawBaleStack(780, 140, 'bedding'),
      ...drawBaleStack(780, 680, 'bedding'),
      ...drawRoom([40, 1240, 520, 320], 'FEED STORE'),
      drawArea([980, 1260, 140, 260], 'slats'),
      drawLabel('STAIRS', 940, 1390, -90),
    ],
    [drawDoor(500, 40, 200), drawDoor(420, 1240, 100)],
  );
}
