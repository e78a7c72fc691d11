import { Refusal } from '@sevenish/domain/refusal';
import * as z from 'zod';

const MAX_FIELDS = 10;
const MAX_NAME = 40;

export const noInput = z.strictObject({});

const fieldOf = ({ path, keys }) => String(path?.[0] ?? keys?.[0] ?? 'input').slice(0, MAX_NAME);

// For what no form can produce. A message in the schema comes before this one.
const plainWords = (issue) => `The request’s “${fieldOf(issue)}” isn’t what we expected.`;

export const parseInput = (schema, input) => {
  const { data, error } = schema.safeParse(input, { error: plainWords });
  if (!error) return data;

  const fields = new Map(
    error.issues
      .slice(0, MAX_FIELDS)
      .reverse()
      .map((issue) => [fieldOf(issue), issue.message]),
  );
  throw new Refusal('invalid', error.issues[0].message, { fields: Object.fromEntries(fields) });
};
