import Ajv from 'ajv';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';

const contract = parse(fs.readFileSync(path.join(__dirname, '../server/api/openapi.yaml'), 'utf8'));
const ajv = new Ajv({ strict: false, validateFormats: false }).addSchema(contract, 'contract');

const resolveReference = (node) =>
  node?.$ref
    ?.slice(2)
    .split('/')
    .reduce((parent, key) => parent[key], contract) ?? node;

/** Returns the operation for `method` and `url`, with its path `template`. Throws if the contract has none. */
export function findOperation(method, url) {
  const template = Object.keys(contract.paths)
    .filter((candidate) => contract.paths[candidate][method.toLowerCase()])
    .filter((candidate) => new RegExp(`^${candidate.replace(/\{\w+\}/g, '[^/]+')}$`).test(url))
    .sort((first, second) => first.includes('{') - second.includes('{'))[0];
  if (!template) throw new Error(`openapi.yaml has no operation ${method} ${url}`);
  return { ...contract.paths[template][method.toLowerCase()], template };
}

const getJsonSchema = (message) => resolveReference(message)?.content?.['application/json']?.schema;

export const getRequestSchema = (operation) => getJsonSchema(operation.requestBody);

export const getSuccessStatus = (operation) => Number(Object.keys(operation.responses)[0]);

export const getResponseSchema = (operation, status) =>
  getJsonSchema(operation.responses[status] ?? operation.responses.default);

/** Throws unless `body` is valid for `schema`, a `$ref` into the contract. */
export function assertMatchesSchema(schema, body, description) {
  if (!schema?.$ref) return;
  const validate = ajv.getSchema(`contract${schema.$ref}`);
  if (!validate(body))
    throw new Error(`${description} breaks openapi.yaml: ${ajv.errorsText(validate.errors)}`);
}

const STRING_EXAMPLES = {
  uuid: randomUUID,
  date: () => '2027-03-01',
  'date-time': () => '2027-03-01T07:00:00Z',
};

/** Returns the smallest valid value of `schema`. */
export function buildExample(schemaOrReference) {
  const schema = resolveReference(schemaOrReference);
  if (schema.nullable) return null;
  if (schema.allOf) return Object.assign({}, ...schema.allOf.map(buildExample));
  if (schema.enum) return schema.enum[0];
  if (schema.type === 'string') return STRING_EXAMPLES[schema.format]?.() ?? '0';
  if (schema.type === 'object')
    return Object.fromEntries(
      (schema.required ?? []).map((name) => [name, buildExample(schema.properties[name])]),
    );
  return { array: [], boolean: false, integer: 0, number: 0 }[schema.type];
}

/** Returns a valid object of the contract's schema `name`, so that a test states only the `values` that matter. */
export const buildRecord = (name, values) => ({
  ...buildExample(contract.components.schemas[name]),
  ...values,
});

export const ALL_MODULES = contract.components.schemas.Module.enum;
