import fc from 'fast-check';
import { z } from 'zod';
import { listExtremeValues } from './extremeValues.js';

const SEED = Number(process.env.TEST_SEED ?? 1);
const REJECTED_SAMPLE_COUNT = 2;

function convertToJsonSchema(schema) {
  return z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
}

function mergeObjectSchemas(left, right) {
  return {
    type: 'object',
    properties: { ...left.properties, ...right.properties },
    required: [...(left.required ?? []), ...(right.required ?? [])],
  };
}

/** Expands the unions and intersections at the top of `jsonSchema`. */
function listAlternatives(jsonSchema) {
  if (jsonSchema.allOf) {
    const [leftSchemas, rightSchemas] = jsonSchema.allOf.map(listAlternatives);
    return leftSchemas.flatMap(left =>
      rightSchemas.map(right => mergeObjectSchemas(left, right)),
    );
  }
  return (
    (jsonSchema.oneOf ?? jsonSchema.anyOf)?.flatMap(listAlternatives) ?? [
      jsonSchema,
    ]
  );
}

function buildObjectExample({ properties = {}, required = [] }, fieldValues) {
  const entries = Object.entries(properties).map(([name, property]) => {
    if (name in fieldValues) {
      return [name, fieldValues[name]];
    }
    // An optional field is present as undefined, so that it is mutated too.
    return [
      name,
      required.includes(name) ? buildExample(property, fieldValues) : undefined,
    ];
  });
  return Object.fromEntries(entries);
}

function buildExample(jsonSchema, fieldValues) {
  const [schema] = listAlternatives(jsonSchema);
  const literal = schema.const ?? schema.enum?.[0];
  if (literal !== undefined) {
    return literal;
  }
  switch (schema.type) {
    case 'object':
      return buildObjectExample(schema, fieldValues);
    case 'array':
      return [buildExample(schema.items, fieldValues)];
    case 'integer':
    case 'number':
      return Math.max(1, schema.minimum ?? 1);
    case 'boolean':
      return true;
    case 'null':
      return null;
    default:
      return 'Hand-dyed indigo cloth from Abeokuta, sold by the yard.';
  }
}

/** Returns an example for each alternative of the zod `schema`. A field named in `fieldValues` takes that value. */
export function buildExamples(schema, fieldValues) {
  if (!schema) {
    return [{}];
  }
  return listAlternatives(convertToJsonSchema(schema)).map(alternative =>
    buildExample(alternative, fieldValues),
  );
}

/** Returns one group of mutations for `value`, and one for each value nested in it. */
function listMutationGroups(value, name) {
  const groups = [listExtremeValues(name, value)];
  if (value === null || typeof value !== 'object') {
    return groups;
  }
  for (const [key, child] of Object.entries(value)) {
    for (const childGroup of listMutationGroups(child, key)) {
      groups.push(
        childGroup.map(mutation =>
          Array.isArray(value)
            ? value.with(key, mutation)
            : { ...value, [key]: mutation },
        ),
      );
    }
  }
  return groups;
}

let sampleCount = 0;

function sampleItems(items, maxCount) {
  const length = Math.min(maxCount, items.length);
  const arbitrary = fc.subarray(items, {
    minLength: length,
    maxLength: length,
  });
  sampleCount += 1;
  return fc.sample(fc.noBias(arbitrary), {
    seed: SEED * 100000 + sampleCount,
    numRuns: 1,
  })[0];
}

/** Returns copies of `example` with one extreme value each: all that `schema` accepts, and a sample of the rest. */
export function generateMutations(schema, example) {
  if (!schema) {
    return [];
  }
  return listMutationGroups(example).flatMap(group => {
    const accepted = group.filter(input => schema.safeParse(input).success);
    const rejected = group.filter(input => !accepted.includes(input));
    return [...accepted, ...sampleItems(rejected, REJECTED_SAMPLE_COUNT)];
  });
}
