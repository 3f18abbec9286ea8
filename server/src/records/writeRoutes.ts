import { z } from 'zod';
import type { Database } from '../db/database.ts';
import { fieldErrorSchema } from '../http/fieldErrors.ts';
import { createValidationError, HttpError } from '../http/httpError.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { idSchema } from '../http/schemas.ts';
import { validateInput } from '../http/validation.ts';
import type { RecordInput, ResourceDefinition, SyncedRecord } from './resourceDefinition.ts';
import { deletionQuerySchema, idParamsSchema } from './schema.ts';
import { deleteRecord, writeRecords, type WriteResult } from './writeService.ts';

const MAX_BATCH_SIZE = 500;

const batchResultSchema = z
  .object({
    results: z.array(
      z.object({
        id: z.string().nullable().meta({ description: 'As sent; null if the item had none.' }),
        status: z.int(),
        errors: z.array(fieldErrorSchema).optional(),
      }),
    ),
  })
  .meta({ id: 'BatchResult' });

type ItemResult = z.output<typeof batchResultSchema>['results'][number];

interface WriteOperations<Input extends RecordInput, R> {
  name: string;
  /** Returns one result per input, in order. */
  writeItems(
    database: Database,
    accountId: string,
    inputs: (Input & { id: string })[],
  ): Promise<WriteResult<R>[]>;
  deleteItem(database: Database, accountId: string, id: string, deletedAt?: string): Promise<void>;
}

interface WriteSchemas<Input, R> {
  /** Completes the operation ids: `put${typeName}`. */
  typeName: string;
  input: z.ZodType<Input>;
  record: z.ZodType<R>;
}

function hasId<Input extends RecordInput>(input: Input): input is Input & { id: string } {
  return input.id !== undefined;
}

function validateItem<Input extends RecordInput>(
  schema: z.ZodType<Input>,
  item: unknown,
): (Input & { id: string }) | HttpError {
  const input = validateInput(schema, item);
  if (input instanceof HttpError || hasId(input)) return input;
  return createValidationError([{ field: 'id', code: 'required' }]);
}

function toItemResult(item: unknown, result: unknown): ItemResult {
  const sentId = typeof item === 'object' && item !== null && 'id' in item ? item.id : null;
  const id = typeof sentId === 'string' ? sentId : null;
  return result instanceof HttpError
    ? { id, status: result.status, errors: result.errors }
    : { id, status: 200 };
}

/** `PUT /R/{id}`, `PUT /R` and `DELETE /R/{id}`. */
export function createWriteRoutes<Input extends RecordInput, R>(
  { name, writeItems, deleteItem }: WriteOperations<Input, R>,
  schemas: WriteSchemas<Input, R>,
): Route[] {
  const inputSchema = z.compile(schemas.input);
  const createBatchSchema = (item: z.ZodType): z.ZodType<{ items: unknown[] }> =>
    z.object({ items: z.array(item).max(MAX_BATCH_SIZE) });
  return [
    defineRoute({
      method: 'put',
      path: `/${name}/{id}`,
      operationId: `put${schemas.typeName}`,
      summary: `Write one item of ${name} and return the stored one`,
      params: idParamsSchema,
      body: inputSchema,
      documentedBody: schemas.input,
      response: z.union([schemas.record, z.null()]),
      errorStatuses: [404, 409],
      async handle({ database, accountId, params: { id }, body }) {
        if ((body.id ?? id) !== id) {
          throw createValidationError([
            { field: 'id', code: 'invalid', expected: 'the id in the path' },
          ]);
        }
        const [result = null] = await writeItems(database, accountId, [{ ...body, id }]);
        if (result instanceof HttpError) throw result;
        return result;
      },
    }),
    defineRoute({
      method: 'put',
      path: `/${name}`,
      operationId: `put${schemas.typeName}Batch`,
      summary: `Write up to ${MAX_BATCH_SIZE} items of ${name} in one transaction`,
      body: createBatchSchema(z.unknown()),
      documentedBody: createBatchSchema(schemas.input.and(z.object({ id: idSchema }))),
      response: batchResultSchema,
      async handle({ database, accountId, body: { items } }) {
        const inputs = items.map((item) => validateItem(inputSchema, item));
        const validInputs = inputs.flatMap((input) => (input instanceof HttpError ? [] : [input]));
        const writeResults = await writeItems(database, accountId, validInputs);
        const results = inputs.map((input, index) =>
          toItemResult(items[index], input instanceof HttpError ? input : writeResults.shift()),
        );
        return { results };
      },
    }),
    defineRoute({
      method: 'delete',
      path: `/${name}/{id}`,
      operationId: `delete${schemas.typeName}`,
      summary: `Delete one item of ${name}`,
      params: idParamsSchema,
      query: deletionQuerySchema,
      errorStatuses: [409],
      handle: ({ database, accountId, params, query }) =>
        deleteItem(database, accountId, params.id, query.deletedAt),
    }),
  ];
}

/** The write routes of a resource that devices synchronize. */
export function createRecordRoutes<Input extends RecordInput, R extends SyncedRecord>(
  definition: ResourceDefinition<Input, R>,
  schemas: WriteSchemas<Input, R>,
): Route[] {
  return createWriteRoutes<Input, R>(
    {
      name: definition.name,
      writeItems: (database, accountId, inputs) =>
        writeRecords(database, definition, accountId, inputs),
      deleteItem: (database, accountId, id, deletedAt) =>
        deleteRecord(database, definition, accountId, id, deletedAt),
    },
    schemas,
  );
}
