import swagger from '@fastify/swagger';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import { fields } from './schemas.js';

const CALLERS = {
  guest: 'Anyone.',
  user: 'A signed-in user.',
  agent: 'A user with an office.',
  verifiedAgent: 'A user whose office is verified.',
  operator: 'The operator.',
};

const REFUSAL = {
  description: 'Refused. `fields` names each bad input.',
  ...fields(
    {
      code: { type: 'string' },
      message: { type: 'string' },
      fields: { type: 'object', additionalProperties: { type: 'string' } },
    },
    ['code', 'message'],
  ),
};

const describeRoute = ({ schema, url, route: { config } }) => ({
  url,
  schema: {
    ...schema,
    tags: [url.split('/')[1]],
    description: `Caller: ${CALLERS[config.access]} ${schema.description ?? ''}`,
    security: config.access === 'guest' ? [] : [{ bearer: [] }],
    ...(config.form && { body: convertSchema(config.form) }),
    response: {
      '2xx': { description: 'Done.', type: 'object' },
      '4xx': REFUSAL,
    },
  },
});

export const publishOpenApi = async api => {
  await api.register(swagger, {
    openapi: {
      info: { title: 'Real Estate Listing Analyzer', version: '1' },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: describeRoute,
  });
  api.get(
    '/openapi.json',
    {
      config: { access: 'guest' },
      schema: { summary: 'This API as an OpenAPI document' },
    },
    async () => api.swagger(),
  );
};
