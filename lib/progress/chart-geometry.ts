export interface Position {
  x: number;
  y: number;
}

/** The rectangle that the points span: 100 % lies on `top` and 0 % on `bottom`. */
export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Above this, markers would touch, so the chart draws small dots and a trend line instead. */
export const MAX_MARKER_COUNT = 24;
/** The share of all points that the moving average takes on each side of a point. */
const TREND_RADIUS_FRACTION = 1 / 16;

export function calculateY(area: PlotArea, percentage: number): number {
  return area.bottom - ((area.bottom - area.top) * percentage) / 100;
}

/**
 * Spaces attempts evenly in time order. On a proportional axis, the retakes of one evening would
 * share a pixel and could not be tapped.
 */
export function calculatePositions(area: PlotArea, percentages: number[]): Position[] {
  const lastIndex = percentages.length - 1;
  return percentages.map((percentage, index) => ({
    x: area.left + (area.right - area.left) * (lastIndex === 0 ? 0.5 : index / lastIndex),
    y: calculateY(area, percentage),
  }));
}

export function findNearestIndex(area: PlotArea, pointCount: number, x: number): number {
  const fraction = (x - area.left) / (area.right - area.left);
  return Math.round(Math.min(1, Math.max(0, fraction)) * (pointCount - 1));
}

/** A centered moving average with triangular weights, which leaves no steps in the line. */
export function calculateTrend(percentages: number[]): number[] {
  const radius = Math.ceil(percentages.length * TREND_RADIUS_FRACTION);
  return percentages.map((_, centerIndex) => {
    const firstIndex = Math.max(0, centerIndex - radius);
    let weightedSum = 0;
    let totalWeight = 0;
    percentages.slice(firstIndex, centerIndex + radius + 1).forEach((percentage, offset) => {
      const weight = radius + 1 - Math.abs(firstIndex + offset - centerIndex);
      weightedSum += weight * percentage;
      totalWeight += weight;
    });
    return weightedSum / totalWeight;
  });
}

function formatPosition({ x, y }: Position): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function buildLinePath(positions: Position[]): string {
  return `M${positions.map(formatPosition).join('L')}`;
}

/** The region between the line and the 0 % axis. */
export function buildAreaPath(area: PlotArea, positions: Position[]): string {
  return `${buildLinePath(positions)}V${area.bottom}H${area.left}Z`;
}

/** One path for all dots, drawn with round caps: 500 circles would be 500 native views. */
export function buildDotsPath(positions: Position[]): string {
  return positions.map((position) => `M${formatPosition(position)}h0.1`).join('');
}
