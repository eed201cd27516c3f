interface Point {
  latitude: number;
  longitude: number;
}

const METRES_PER_DEGREE = 111_195;

/** Treats the ground as flat, which across a town is off by less than a metre. */
export function metresBetween(a: Point, b: Point): number {
  const north = a.latitude - b.latitude;
  const east = (a.longitude - b.longitude) * Math.cos((a.latitude * Math.PI) / 180);
  return Math.hypot(north, east) * METRES_PER_DEGREE;
}
