import { isObject } from '@/imports/json';
import { quoted } from '@/imports/values';
import { UserError } from '@/user-error';

function objectIn(value: unknown): Record<string, unknown> {
  return isObject(value) ? value : {};
}

/** `latitude` and the like among the properties lose to `lat` and `lon`, and so to the geometry. */
function fromFeature({ id, geometry, properties }: Record<string, unknown>): object | string {
  const { coordinates } = objectIn(geometry);
  if (!Array.isArray(coordinates) || coordinates.some(Array.isArray)) return 'its geometry is not a point';
  const [lon, lat] = coordinates as unknown[];
  const tags = objectIn(properties);
  return { id, ...tags, ...objectIn(tags.tags), lat, lon };
}

/** A way or relation has a position only if the query ended in `out center`. */
function fromElement({ type, id, tags, center, ...element }: Record<string, unknown>): object | string {
  if (!isObject(tags)) return 'it has no tags';
  const { lat, lon } = isObject(center) ? center : element;
  return { ...tags, osm_type: type, osm_id: id, lat, lon };
}

function fromItem(item: unknown): object | string {
  if (!isObject(item)) return 'it is not an object';
  if (isObject(item.geometry) || item.type === 'Feature') return fromFeature(item);
  return ['node', 'way', 'relation'].includes(item.type as string) ? fromElement(item) : item;
}

/** The AEDs of GeoJSON, Overpass JSON or a plain array, each as one flat object. */
export function* aedItems(document: unknown): Generator<object | string> {
  const { type, features, elements, remark } = objectIn(document);
  if (typeof remark === 'string' && remark.includes('error')) {
    throw new UserError(`Overpass did not finish this list, so AEDs are missing from it: ${quoted(remark)}.`);
  }
  const items = type === 'Feature' ? [document] : (features ?? elements ?? document);
  if (!Array.isArray(items)) throw new UserError('It is neither GeoJSON, Overpass JSON nor an array of AEDs.');
  for (const item of items) yield fromItem(item);
}
