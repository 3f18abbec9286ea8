import { z } from 'zod';

import type { Resource } from '../../../../server/src/domain/records';
import type { Partition, Transaction } from '../database/transaction';
import type { ParentResource } from '../types';
import { RESOURCES } from './recordSchemas';

const tombstoneSchema = z.object({
  resource: z.enum(RESOURCES),
  id: z.string(),
  deletedAt: z.string(),
});

/** Orders a later write after the deletion, and repeats the deletion on a restored server. */
export type Tombstone = z.infer<typeof tombstoneSchema>;

function createPartition(name: string): Partition<Tombstone> {
  return { key: `tombstones/${name}`, itemSchema: tombstoneSchema };
}

const PARENT_TOMBSTONES = createPartition('parents');

export const TOMBSTONE_PARTITIONS = [
  PARENT_TOMBSTONES,
  ...Array.from('0123456789abcdef', createPartition),
];

export function isParentResource(resource: Resource): resource is ParentResource {
  return resource === 'profiles' || resource === 'medications';
}

export function getTombstonePartition(resource: Resource, id: string): Partition<Tombstone> {
  return isParentResource(resource) ? PARENT_TOMBSTONES : createPartition(id.charAt(0));
}

/** The ids of every deleted profile and medication. */
export async function readDeletedParentIds(transaction: Transaction): Promise<Set<string>> {
  return new Set((await transaction.read(PARENT_TOMBSTONES)).map(({ id }) => id));
}

export async function findTombstone(
  transaction: Transaction,
  resource: Resource,
  id: string,
): Promise<Tombstone | null> {
  const tombstones = await transaction.read(getTombstonePartition(resource, id));
  return tombstones.find((item) => item.id === id && item.resource === resource) ?? null;
}

/** A `deletedAt` of `null` removes the tombstone. */
export async function setTombstone(
  transaction: Transaction,
  resource: Resource,
  id: string,
  deletedAt: string | null,
): Promise<void> {
  const existing = await findTombstone(transaction, resource, id);
  if ((existing?.deletedAt ?? null) === deletedAt) return;
  await transaction.update(getTombstonePartition(resource, id), (tombstones) => {
    const others = tombstones.filter((tombstone) => tombstone !== existing);
    return deletedAt === null ? others : [...others, { resource, id, deletedAt }];
  });
}
