import type { FastifyInstance } from 'fastify';
import { AUTHORITY_PATH, type Tls } from '../platform/tls.ts';

/** The local authority's certificate, under the type that makes a phone offer to install it. */
export function authorityDownload(app: FastifyInstance, { authority }: Partial<Tls> = {}): void {
  if (authority) app.get(AUTHORITY_PATH, (_request, reply) => reply.type('application/x-x509-ca-cert').send(authority));
}
