import type { Readable } from 'node:stream';
import { harmlessTypeOf, honestFileName, OPAQUE_TYPE } from '@mvm/protocol';
import type { FastifyReply } from 'fastify';
import { expectProgress } from './deadlines.ts';

export interface Download {
  name: string;
  mimeType: string;
  sizeBytes: number;
  bytes: Readable;
}

export const DOWNLOAD_SCHEMA = {
  response: {
    200: {
      description: 'The file’s bytes, as an attachment. Images and PDFs have their own type',
      content: { [OPAQUE_TYPE]: { schema: { type: 'string', contentMediaType: OPAQUE_TYPE } } },
    },
  },
};

/** RFC 6266: a plain name for old clients, then the exact one. */
function attachment(name: string): string {
  const plain = name.replace(/[^\w .()+,=-]/gu, '_');
  const exact = encodeURIComponent(name).replace(/['()*]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);
  return `attachment; filename="${plain}"; filename*=UTF-8''${exact}`;
}

/** Sends a user's file so that a browser saves it, and would run none of it if it showed it instead. */
export function sendDownload(reply: FastifyReply, download: Download): FastifyReply {
  expectProgress(reply.request);
  return reply
    .type(harmlessTypeOf(download))
    .header('content-length', download.sizeBytes)
    .header('content-disposition', attachment(honestFileName(download.name)))
    .header('content-security-policy', "sandbox; default-src 'none'")
    .send(download.bytes);
}
