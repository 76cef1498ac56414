import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** JSON Schema for the parts of a route that zod doesn't check. */
export interface Description {
  consumes?: string[];
  body?: object;
  response?: object;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    describedAs?: Description;
  }
}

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
    transform: ({ schema, ...rest }) => {
      // Routes without a name serve the web app and media signalling, which are no part of the API.
      const named = (schema as typeof schema | undefined)?.operationId ? schema : { hide: true };
      const { schema: checked, url } = jsonSchemaTransform({ ...rest, schema: named });
      const more = rest.route.config?.describedAs;
      if (!more || checked.hide) return { schema: checked, url };
      return { schema: { ...checked, ...more, response: { ...more.response, ...(checked.response as object) } }, url };
    },
  });
  app.get('/openapi.json', () => app.swagger());
}
