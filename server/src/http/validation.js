import { ValidationError as SchemaError } from 'yup';
import { MalformedRequestError, ValidationError } from '../errors.js';

function listProvidedFieldNames(schema, input) {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) {
    throw new MalformedRequestError();
  }
  return Object.keys(schema.fields).filter((name) => input[name] !== undefined);
}

function collectFieldMessages(schemaError) {
  const fields = {};
  for (const { path, message } of schemaError.inner) {
    fields[path] ??= message;
  }
  return fields;
}

/** Validates a body or query against a contract schema. Applies defaults and drops unknown fields. */
export function parseInput(schema, input = {}) {
  // yup's own `stripUnknown` throws a TypeError on a key such as `constructor`.
  const knownEntries = listProvidedFieldNames(schema, input).map((name) => [name, input[name]]);
  try {
    return schema.validateSync(Object.fromEntries(knownEntries), { abortEarly: false });
  } catch (error) {
    throw SchemaError.isError(error) ? new ValidationError(collectFieldMessages(error)) : error;
  }
}

/** Validates only the fields that a PATCH body provides, so no default overwrites a stored value. */
export function parsePartialInput(schema, input = {}) {
  return parseInput(schema.pick(listProvidedFieldNames(schema, input)), input);
}
