import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** Serves a description of every route that is added after this call. */
export async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Multilingual Video Meeting', version: '1' },
      components: {
        securitySchemes: {
          account: { type: 'http', scheme: 'bearer', description: 'The token from signing in or up' },
          seat: { type: 'http', scheme: 'bearer', description: 'The token from joining this meeting' },
          member: {
            type: 'http',
            scheme: 'bearer',
            description: 'An admitted seat’s token, or the host’s account token',
          },
        },
      },
    },
    transform: ({ schema, ...route }) =>
      // Routes without a name serve files and media signalling, which are no part of the API.
      jsonSchemaTransform({
        ...route,
        schema: (schema as typeof schema | undefined)?.operationId ? schema : { hide: true },
      }),
  });
  app.get('/openapi.json', () => app.swagger());
}
