import { SIGNER_COUNT } from '@embossa/domain/limits.js';
import { API_ROUTES } from '@embossa/server/routes/index.js';
import { createCaller, readBody } from '../../support/actors.js';
import { setUpServer } from '../../support/serverSuite.js';

const server = setUpServer();

describe('the OpenAPI document', () => {
  let document;
  beforeAll(async () => {
    document = await readBody(createCaller(server).get('/openapi.json'));
  });

  const getBodySchema = (operation, mediaType) => operation.requestBody.content[mediaType].schema;

  it('has one operation for each route', () => {
    const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method} ${path.replace('{id}', ':id')}`),
    );
    const routes = API_ROUTES.map(({ method, path }) => `${method} /api${path}`);
    expect(operations.sort()).toEqual(routes.sort());
  });

  it('takes the rules of a body from the schema that validates it', () => {
    const schema = getBodySchema(document.paths['/api/jobs'].post, 'application/json');
    expect(schema.properties.signerCount).toEqual({
      type: 'integer',
      minimum: SIGNER_COUNT.min,
      maximum: SIGNER_COUNT.max,
    });
  });

  it.each([
    ['/api/jobs', true],
    ['/api/jobs/{id}/cancel', false],
  ])('says whether POST %s needs a body', (path, required) => {
    expect(document.paths[path].post.requestBody.required).toBe(required);
  });

  it('describes an upload as multipart with a required file', () => {
    const operation = document.paths['/api/jobs/{id}/documents'].post;
    expect(getBodySchema(operation, 'multipart/form-data').required).toEqual(['file']);
  });

  it.each([
    ['get', '/api/jobs/{id}', { in: 'path', name: 'id' }],
    ['get', '/api/jobs', { in: 'query', name: 'radiusMiles' }],
    ['post', '/api/jobs', { in: 'header', name: 'idempotency-key' }],
  ])('lists the parameters of %s %s', (method, path, parameter) => {
    expect(document.paths[path][method].parameters).toContainEqual(
      expect.objectContaining(parameter),
    );
  });

  it('describes the fields of a real page', async () => {
    const page = await readBody(createCaller(server).get('/jobs'));
    const { schema } = document.paths['/api/jobs'].get.responses[200].content['application/json'];

    expect(schema.$ref).toBe('#/components/schemas/Page');
    expect(Object.keys(page)).toEqual(
      expect.arrayContaining(document.components.schemas.Page.required),
    );
  });

  it('describes the fields of a real error', async () => {
    const { body } = await createCaller(server).post('/auth/codes', { phone: '1' });
    const { properties } = document.components.schemas.Error.properties.error;
    expect(Object.keys(body.error)).toEqual(Object.keys(properties));
  });
});
