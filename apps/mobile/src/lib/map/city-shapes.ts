import { CITIES, type City } from '@crowd/core';
import { GEOGRAPHY } from '@crowd/venues/geography';
import { Delaunay } from 'd3-delaunay';
import { boundsAround, project, type Bounds, type Point } from './camera';

/** Shapes are kept in screen points at this zoom from the city centre, so numbers stay small. */
export const SHAPE_ZOOM = 14;

export interface CityShapes {
  origin: Point;
  bounds: Bounds;
  /** SVG paths. */
  outline: string;
  borders: string;
  /** In the order to label them, each with the spots where its name may go. */
  areas: { name: string; isMain: boolean; spots: Point[] }[];
}

type Pair = [number, number];

function line(points: Pair[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** A point belongs to the area with the nearest anchor, so the borders are Voronoi edges. */
function bordersBetween(anchors: Pair[], areaOf: number[], far: number): string {
  const { delaunay, circumcenters } = Delaunay.from(anchors).voronoi([-far, -far, far, far]);
  const { halfedges, triangles } = delaunay;
  const corner = (edge: number): Pair => {
    const at = Math.floor(edge / 3) * 2;
    return [circumcenters[at] ?? 0, circumcenters[at + 1] ?? 0];
  };
  let path = '';
  halfedges.forEach((twin, edge) => {
    const from = triangles[edge] ?? 0;
    const to = triangles[edge % 3 === 2 ? edge - 2 : edge + 1] ?? 0;
    if (twin > edge && areaOf[from] !== areaOf[to]) path += line([corner(edge), corner(twin)]);
  });
  return path;
}

function trace(city: City): CityShapes {
  const origin = project(CITIES[city].centre);
  const local = ({ x, y }: Point): Pair => [
    (x - origin.x) * 2 ** SHAPE_ZOOM,
    (y - origin.y) * 2 ** SHAPE_ZOOM,
  ];
  const outline = GEOGRAPHY[city].outline.map(project);
  const areas = GEOGRAPHY[city].areas.map(({ name, isMain, anchors }) => ({
    name,
    isMain,
    spots: anchors.map(project),
  }));

  // Four far corners close the outermost areas' borders.
  const far = 2 ** 16;
  const corners = [-far, far].flatMap((x) => [-far, far].map((y): Pair => [x, y]));
  const anchors = areas.flatMap(({ spots }) => spots.map(local));
  const areaOf = areas.flatMap(({ spots }, area) => spots.map(() => area));
  return {
    origin,
    areas,
    bounds: boundsAround(outline),
    outline: `${line(outline.map(local))}z`,
    borders: bordersBetween([...anchors, ...corners], areaOf, far),
  };
}

const traced: Partial<Record<City, CityShapes>> = {};

export function shapesOf(city: City): CityShapes {
  return (traced[city] ??= trace(city));
}
