import type { ProgressPhoto } from '../schemas/history.ts';

export interface RatingPoint {
  time: number;
  rating: number;
}

/** Ratings over time, oldest first. Past `maxPoints`, each point is the mean of an equal stretch of time. */
export function ratingPoints(photos: readonly ProgressPhoto[], maxPoints: number): RatingPoint[] {
  const points = photos
    .flatMap(({ takenAt, rating }) => (rating ? [{ time: Date.parse(takenAt), rating }] : []))
    .sort((a, b) => a.time - b.time);
  if (points.length <= maxPoints) return points;

  const start = points[0]!.time;
  const stretch = (points[points.length - 1]!.time - start + 1) / maxPoints;
  const stretches: RatingPoint[][] = [];
  for (const point of points) (stretches[Math.floor((point.time - start) / stretch)] ??= []).push(point);
  const mean = (some: RatingPoint[], field: keyof RatingPoint) =>
    some.reduce((sum, point) => sum + point[field], 0) / some.length;
  return stretches.flatMap((some) => [{ time: mean(some, 'time'), rating: mean(some, 'rating') }]);
}
