import { readFileSync } from 'node:fs';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

export const OPERATIONS = Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    ...operation,
    method: method.toUpperCase(),
    path,
  })),
);

/** Follows a reference, and takes the non-null branch of a nullable schema. */
function resolveSchema(schema) {
  if (schema.$ref) return resolveSchema(document.components.schemas[schema.$ref.split('/').at(-1)]);
  const branch = (schema.anyOf ?? schema.allOf)?.find(({ type }) => type !== 'null');
  return branch ? resolveSchema(branch) : { ...schema, type: [schema.type].flat()[0] };
}

/** A value that `schema` accepts. `examples` gives values by field name; other optional fields are left out. */
function createValidValue(schema, name, examples) {
  const { type, enum: values, properties = {}, required = [], items, minimum = 1 } = resolveSchema(schema);
  if (type !== 'object' && name in examples.values) return examples.values[name];
  if (values) return values[0];
  if (type === 'array') return [createValidValue(items, '', examples)];
  if (type !== 'object') return { integer: Math.max(minimum, 1), boolean: true }[type] ?? 'Text';

  const includedFields = Object.entries(properties).filter(
    ([fieldName]) => required.includes(fieldName) || examples.optionalFields.includes(fieldName),
  );
  return Object.fromEntries(
    includedFields.map(([fieldName, field]) => [fieldName, createValidValue(field, fieldName, examples)]),
  );
}

/** Yields `{location, type, replace}` for the value and each nested one. `replace` returns the changed root. */
function* listLocations(schema, value, location, examples) {
  const { type, properties = {}, items } = resolveSchema(schema);
  yield { location, type, replace: (replacement) => replacement };

  const children = type === 'array' ? [[0, items]] : Object.entries(properties);
  for (const [key, childSchema] of children) {
    const childValue = value[key] ?? createValidValue(childSchema, key, examples);
    for (const child of listLocations(childSchema, childValue, `${location}.${key}`, examples)) {
      const replaceChild = (replacement) =>
        type === 'array' ? [child.replace(replacement)] : { ...value, [key]: child.replace(replacement) };
      yield { ...child, replace: replaceChild };
    }
  }
}

/** The operation's inputs as one object schema with the parts `path`, `query`, `header` and `body`. */
function getRequestSchema({ parameters = [], requestBody }) {
  const parts = {};
  for (const { in: partName, name, required, schema } of parameters) {
    parts[partName] ??= { type: 'object', properties: {}, required: [] };
    parts[partName].properties[name] = schema;
    if (required) parts[partName].required.push(name);
  }
  const bodySchema = requestBody?.content['application/json']?.schema;
  const properties = { ...parts, ...(bodySchema && { body: bodySchema }) };
  return { type: 'object', properties, required: Object.keys(properties) };
}

/** A valid request of `operation`, and every location in it at which a value can be replaced. */
export function describeRequest(operation, examples) {
  const schema = getRequestSchema(operation);
  const validRequest = createValidValue(schema, '', examples);
  const locations = [...listLocations(schema, validRequest, '', examples)].filter(
    ({ location }) => location === '.body' || location.split('.').length > 2,
  );
  return { validRequest, locations };
}
