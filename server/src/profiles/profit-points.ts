import type { PlayerResult } from './player-results.js';
import type { ProfitPoint } from './profile.schemas.js';

/** About one point per pixel of a phone's graph. */
export const MAX_POINT_COUNT = 300;

/** Keeps the first and last point, and the lowest and highest total of each bucket between them. */
function downsamplePoints(points: ProfitPoint[]): ProfitPoint[] {
  const bucketCount = (MAX_POINT_COUNT - 2) / 2;
  const bucketSize = Math.ceil(points.length / bucketCount);
  const keptPoints = new Set([points.at(0), points.at(-1)]);

  for (let start = 0; start < points.length; start += bucketSize) {
    const bucket = points
      .slice(start, start + bucketSize)
      .sort((first, second) => first.totalNet - second.totalNet);
    keptPoints.add(bucket.at(0)).add(bucket.at(-1));
  }
  return points.filter(point => keptPoints.has(point));
}

/** The running total after each of `results`, reduced to at most `MAX_POINT_COUNT` sessions. */
export function calculateProfitPoints(results: PlayerResult[]): ProfitPoint[] {
  let totalNet = 0;
  const points = results.map(({ date, net }, index) => {
    totalNet += net;
    return { sessionNumber: index + 1, date, net, totalNet };
  });
  return points.length > MAX_POINT_COUNT ? downsamplePoints(points) : points;
}
