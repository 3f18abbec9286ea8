import { z } from 'zod';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function encodeCursor(key: readonly unknown[]): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

function decodeCursor(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

/** An optional `cursor` parameter that parses to the key given to `encodeCursor`. */
export function createCursorSchema<Key>(
  keySchema: z.ZodType<Key>,
): z.ZodOptional<z.ZodType<Key, string>> {
  return z
    .string()
    .transform((cursor, context) => {
      const key = keySchema.safeParse(decodeCursor(cursor));
      if (key.success) return key.data;
      context.addIssue({
        code: 'custom',
        params: { expected: 'a cursor that this route returned' },
      });
      return z.NEVER;
    })
    .optional();
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** `rows` were selected with `LIMIT limit + 1`: the extra row shows that another page exists. */
export function createPage<Item>(
  rows: Item[],
  limit: number,
  getKey: (item: Item) => unknown[],
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem === undefined ? null : encodeCursor(getKey(lastItem)) };
}
