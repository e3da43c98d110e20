import {
  assertMatchesSchema,
  buildExample,
  findOperation,
  getRequestSchema,
  getResponseSchema,
  getSuccessStatus,
} from './contract';

/** Return this from a handler to answer with an error. */
export const refuse = (status, code, message = 'Refused by the fake API.', details = {}) => ({
  status,
  error: { code, message, ...details },
});

/** Return this from a handler to lose the response. */
export const NO_RESPONSE = Symbol('no response');

/**
 * An in-memory stand-in for the API, without domain rules. Requests and responses are checked against
 * openapi.yaml. An answer is filled up with the smallest valid values, so a route needs no set-up
 * unless the test reads it.
 */
export function createFakeApi() {
  const recordsByPath = new Map();
  const handlersByRoute = new Map();
  const requests = [];
  const contractErrors = [];

  function handleCollection({ method, url, body }, example) {
    const [, collectionPath, id] = url.match(/^(\/[^/]+)(?:\/([^/]+))?$/) ?? [];
    const records = recordsByPath.get(collectionPath) ?? [];
    const { previousValues, ...values } = body ?? {};
    if (method === 'GET' && !id) return example?.items ? { items: records } : {};
    if (method === 'POST') {
      recordsByPath.set(collectionPath, [...records, { ...example, ...values }]);
      return values;
    }
    const record = records.find((candidate) => candidate.id === id);
    if (!record) return recordsByPath.has(collectionPath) ? refuse(404, 'not_found') : values;
    if (method === 'DELETE') records.splice(records.indexOf(record), 1);
    return Object.assign(record, values);
  }

  async function respond(request) {
    const operation = findOperation(request.method, request.url);
    const route = `${request.method} ${operation.template}`;
    assertMatchesSchema(getRequestSchema(operation), request.body, `The request of ${route}`);
    const successSchema = getResponseSchema(operation, getSuccessStatus(operation));
    const example = successSchema && buildExample(successSchema);
    const result = await (handlersByRoute.get(route) ?? handleCollection)(request, example);
    if (result === NO_RESPONSE) return undefined;
    if (result?.error) return { status: result.status, data: result.error };
    if (!example || typeof result === 'string') return { status: getSuccessStatus(operation), data: result };
    const data = JSON.parse(JSON.stringify({ ...example, ...result }));
    assertMatchesSchema(successSchema, data, `The response of ${route}`);
    return { status: getSuccessStatus(operation), data };
  }

  async function adapter(config) {
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = {
      method: config.method.toUpperCase(),
      url: config.url,
      params: config.params,
      headers: config.headers,
      body,
    };
    requests.push(request);
    const response = await respond(request).catch((error) => void contractErrors.push(error.message));
    if (!response) throw new Error(`No response to ${request.method} ${request.url}`);
    return { ...response, headers: {}, config };
  }

  return {
    adapter,
    contractErrors,
    /** Serves `records` at `path` and `path/{id}`, for GET, POST, PATCH and DELETE. Filters are ignored. */
    seed: (path, records) => recordsByPath.set(path, [...records]),
    /** Answers `route` ("POST /tasks/{id}") with `handler(request)`, or with `handler` if it is an object. */
    on: (route, handler) =>
      handlersByRoute.set(route, typeof handler === 'function' ? handler : () => handler),
    listRequests: (method, url) =>
      requests.filter((request) => request.method === method && (!url || request.url === url)),
  };
}
