import {areLegsCrossing, projectToPlane} from '@domain/dispatch/crossing';

/** `path` is a route's start position followed by its stops. */
export function hasSelfCrossing(path) {
  const points = path.map(position => projectToPlane(position, path[0]));
  const legs = points.slice(1).map((to, index) => ({from: points[index], to}));
  return legs.some((first, index) =>
    legs
      .slice(index + 2)
      .some(second =>
        areLegsCrossing(first.from, first.to, second.from, second.to),
      ),
  );
}
