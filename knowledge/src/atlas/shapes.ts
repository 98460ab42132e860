import type { Layer, LayerRole } from './types';

const LINE_ROLES: LayerRole[] = ['contour', 'crease', 'guide'];
const DETAIL_ROLES: LayerRole[] = ['shading', 'muscle', 'tendon', 'guide'];

/** The content of one SVG node. */
export interface Shape {
  role: LayerRole;
  path: string;
}

/** Joins consecutive paths that share a role for which `canMerge` holds. */
function mergePaths(layers: Layer[], canMerge: (role: LayerRole) => boolean): Shape[] {
  const shapes: Shape[] = [];
  for (const { role, paths } of layers) {
    const previous = shapes[shapes.length - 1];
    if (!canMerge(role)) shapes.push(...paths.map((path) => ({ role, path })));
    else if (previous?.role === role) previous.path += paths.join('');
    else shapes.push({ role, path: paths.join('') });
  }
  return shapes;
}

/** Fills stay separate, because overlapping subpaths of opposite winding would leave holes. */
export function listDetailedShapes(layers: Layer[]): Shape[] {
  return mergePaths(layers, (role) => LINE_ROLES.includes(role));
}

/** For thumbnails. Only skin stays separate, so that each form hides the outline beneath it. */
export function listSimplifiedShapes(layers: Layer[]): Shape[] {
  const visibleLayers = layers.filter(({ role }) => !DETAIL_ROLES.includes(role));
  return mergePaths(visibleLayers, (role) => role !== 'skin');
}
