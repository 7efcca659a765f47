import { z } from 'zod';

/** Parses `input`, or throws an error that names `sourceName` and each invalid field. */
export function parseOrThrow<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  sourceName: string,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new Error(`${sourceName} is invalid:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
