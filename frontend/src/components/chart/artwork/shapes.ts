// Path data builders. Each returns one string for many shapes, which keeps the SVG node count low.

/** A shape that starts at `x, y` and points `angle` degrees clockwise from straight up. */
export type Placement = [x: number, y: number, angle: number, length: number, width: number];
export type Circle = [x: number, y: number, radius: number];

/** Returns the point `distance` along the placement's direction and `offset` to its right. */
export function getPoint([x, y, angle]: Placement, distance: number, offset = 0): [number, number] {
  const sine = Math.sin((angle * Math.PI) / 180);
  const cosine = Math.cos((angle * Math.PI) / 180);
  return [x + distance * sine + offset * cosine, y - distance * cosine + offset * sine];
}

/** In `template`, each `a,b` pair is a fraction of the placement's length and of its width. */
function placeTemplate(template: string, placements: Placement[]): string {
  const paths = placements.map((placement) => {
    const [, , , length, width] = placement;
    return template.replace(/([\d.]+),(-?[\d.]+)/g, (_, along: string, across: string) =>
      getPoint(placement, Number(along) * length, Number(across) * width)
        .map((coordinate) => Math.round(coordinate * 100) / 100)
        .join(' '),
    );
  });
  return paths.join('');
}

/** Pointed at both ends. */
export function drawLeaves(...placements: Placement[]): string {
  return placeTemplate('M0,0C.15,.68 .65,.62 1,0C.65,-.62 .15,-.68 0,0Z', placements);
}

/** Pointed at the base and round at the tip. */
export function drawPetals(...placements: Placement[]): string {
  return placeTemplate('M0,0C.55,.72 1,.6 1,0C1,-.6 .55,-.72 0,0Z', placements);
}

export function drawLines(...placements: Placement[]): string {
  return placeTemplate('M0,0L1,0', placements);
}

export function drawCircles(...circles: Circle[]): string {
  const paths = circles.map(([x, y, radius]) => {
    const arc = `a${radius} ${radius} 0 1 0`;
    return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
  });
  return paths.join('');
}

/** Returns `count` copies of a placement, spaced evenly and `innerRadius` away from its `x, y`. */
export function repeatRadially(
  [x, y, firstAngle, length, width]: Placement,
  count: number,
  innerRadius = 0,
): Placement[] {
  return Array.from({ length: count }, (_, index) => {
    const angle = firstAngle + (360 * index) / count;
    return [...getPoint([x, y, angle, length, width], innerRadius), angle, length, width];
  });
}
