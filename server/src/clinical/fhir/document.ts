import type { z } from 'zod';
import { OperatorError } from '../../operatorError.ts';
import { bundleSchema, resourceSchema, type Reference } from './schemas.ts';

const MAX_NESTING_DEPTH = 8;
// This cannot match inside a JSON string, where every quote is escaped.
const QUANTITY_VALUE_PATTERN = /("value"\s*:\s*)(-?\d[\d.eE+-]*)/g;

export interface ResourceNode {
  resourceType: string;
  id: string | undefined;
  /** The path from the root, such as `Bundle.entry[3].resource`. */
  location: string;
  /** The references by which other entries name this one. A contained resource has none. */
  addresses: string[];
  fullUrl: string | undefined;
  /** The entries of the Bundle that holds this one, by address. */
  siblingByAddress: Map<string, ResourceNode>;
  container: ResourceNode | null;
  contained: ResourceNode[];
  json: unknown;
}

export interface FhirDocument {
  /** The root, the Bundle entries and the contained resources, in the order of the file. */
  nodes: ResourceNode[];
  nodeByAddress: Map<string, ResourceNode>;
}

/** The elements of `node` that `schema` describes. Throws with the path of an invalid one. */
export function readElements<Schema extends z.ZodType>(
  node: Pick<ResourceNode, 'json' | 'location'>,
  schema: Schema,
): z.infer<Schema> {
  const result = schema.safeParse(node.json);
  if (result.success) return result.data;
  const { path = [], message } = result.error.issues[0] ?? {};
  const elementPath = path.map((key) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`));
  throw new OperatorError(`${node.location}${elementPath.join('')}: ${message}.`);
}

interface NodePosition {
  location: string;
  depth: number;
  fullUrl?: string | undefined;
  container?: ResourceNode;
  siblingByAddress: Map<string, ResourceNode>;
}

function listNodes(json: unknown, position: NodePosition): ResourceNode[] {
  const { depth, fullUrl, siblingByAddress, container = null } = position;
  if (depth > MAX_NESTING_DEPTH) {
    throw new OperatorError(`Resources are nested deeper than ${MAX_NESTING_DEPTH} levels.`);
  }
  const { resourceType, id, contained } = readElements({ json, ...position }, resourceSchema);
  const location = depth === 0 ? resourceType : position.location;
  const addresses = container ? [] : [fullUrl, id && `${resourceType}/${id}`];
  const node: ResourceNode = {
    resourceType,
    id,
    location,
    addresses: addresses.filter((address) => address !== undefined),
    fullUrl,
    siblingByAddress,
    container,
    contained: [],
    json,
  };
  for (const address of node.addresses) siblingByAddress.set(address, node);
  node.contained = contained.flatMap((resource, index) =>
    listNodes(resource, {
      location: `${location}.contained[${index}]`,
      depth: depth + 1,
      fullUrl,
      siblingByAddress,
      container: node,
    }),
  );
  if (resourceType !== 'Bundle') return [node, ...node.contained];

  const entryByAddress = new Map<string, ResourceNode>();
  const entryNodes = readElements(node, bundleSchema).entry.flatMap((entry, index) =>
    entry.resource === undefined
      ? []
      : listNodes(entry.resource, {
          location: `${location}.entry[${index}].resource`,
          depth: depth + 1,
          fullUrl: entry.fullUrl,
          siblingByAddress: entryByAddress,
        }),
  );
  return [node, ...node.contained, ...entryNodes];
}

/** Quantities are parsed as strings: in FHIR, 6.0 states a precision that the number 6 has lost. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(QUANTITY_VALUE_PATTERN, '$1"$2"'));
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    throw new OperatorError(`The file is not valid JSON: ${error.message}.`);
  }
}

export function parseDocument(text: string): FhirDocument {
  const nodes = listNodes(parseJson(text), {
    location: 'root',
    depth: 0,
    siblingByAddress: new Map(),
  });
  const nodeByAddress = new Map(
    nodes.flatMap((node) => node.addresses.map((address) => [address, node] as const)),
  );
  return { nodes, nodeByAddress };
}

/** `Type/id` of a relative, absolute or versioned reference; any other reference unchanged. */
export function toRelativeAddress(reference: string): string {
  return /(?:^|\/)([A-Z][A-Za-z]+\/[^/]+)(?:\/_history\/[^/]+)?$/.exec(reference)?.[1] ?? reference;
}

/** The resource in this file that `reference`, written in `source`, names. Nothing is fetched. */
export function resolveReference(
  document: FhirDocument,
  source: ResourceNode,
  reference: Reference | undefined,
): ResourceNode | undefined {
  const address = reference?.reference;
  if (address === undefined) return undefined;
  if (address.startsWith('#')) {
    return (source.container ?? source).contained.find((node) => `#${node.id}` === address);
  }
  // An id is unique only on one server, so two documents in a file can each have a Medication/1.
  const baseUrl = source.fullUrl?.split('/').slice(0, -2).join('/') ?? '';
  const { siblingByAddress } = source;
  return [`${baseUrl}/${address}`, address, toRelativeAddress(address)]
    .map((candidate) => siblingByAddress.get(candidate) ?? document.nodeByAddress.get(candidate))
    .find((node) => node !== undefined);
}
