import multipart, { type Multipart, type MultipartFile } from '@fastify/multipart';
import { MAX_FILE_BYTES, OPAQUE_TYPE, Refusal } from '@mvm/protocol';
import { uploadedFile } from '@mvm/protocol/schemas';
import type { FastifyInstance, FastifyRequest, RouteOptions } from 'fastify';
import { parseInput } from '../refusals.ts';
import { expectProgress, expectPromptly } from './deadlines.ts';

export interface Upload {
  name: string;
  mimeType: string;
  /** Throws a `Refusal` if the file proves too large, or the form is broken or cut short. */
  bytes: AsyncIterable<Buffer>;
}

/** Room for the boundaries, headers and fields around the file. */
const FORM_BYTES = 64 * 1024;
const MAX_REQUEST_BYTES = MAX_FILE_BYTES + FORM_BYTES;
const HOW = 'Send one file as multipart/form-data, in the field "file"';

export const UPLOAD_SCHEMA = {
  consumes: ['multipart/form-data'],
  body: {
    type: 'object',
    required: ['file'],
    properties: {
      name: { type: 'string', minLength: 1, description: 'Sent before `file`, it replaces that part’s filename' },
      file: { type: 'string', contentMediaType: OPAQUE_TYPE, description: 'At most 25 MB' },
    },
  },
};

/** Adds a route in a scope of its own, so that no other route accepts forms. */
export function addUploadRoute(app: FastifyInstance, route: RouteOptions): void {
  void app.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _body, done) => done(new Refusal('unsupported_media_type', HOW)));
    await scope.register(multipart, {
      preservePath: true,
      throwFileSizeLimit: false,
      limits: { fileSize: MAX_FILE_BYTES, fieldSize: 4096, parts: 10 },
    });
    // Many clients read no answer until they have sent everything, so the rest of a refused upload is let through.
    scope.addHook('onResponse', (request, _reply, done) => {
      request.raw.unpipe().resume();
      expectPromptly(request);
      done();
    });
    scope.route({ ...route, config: { ...route.config, takesItsTime: true } });
  });
}

/** The most that an upload can hold, known before any of it is read. */
export function announcedBytes({ headers }: FastifyRequest): number {
  const length = Number(headers['content-length'] ?? MAX_REQUEST_BYTES);
  if (length > MAX_REQUEST_BYTES) throw new Refusal('file_too_large');
  return Math.min(length, MAX_FILE_BYTES);
}

/** Whatever goes wrong while the form is read is the sender's doing. */
const asBadForm = (error: unknown) => (error instanceof Refusal ? error : new Refusal('invalid_request', HOW));

async function nextFile(parts: AsyncIterator<Multipart, unknown>): Promise<MultipartFile | undefined> {
  for (let part = await parts.next(); !part.done; part = await parts.next()) {
    if (part.value.type === 'file') return part.value;
  }
  return undefined;
}

async function* bytesOf({ file }: MultipartFile, rest: AsyncIterator<Multipart>): AsyncIterable<Buffer> {
  try {
    yield* file;
    if (file.truncated) throw new Refusal('file_too_large');
    if (await nextFile(rest)) throw new Refusal('invalid_request', HOW);
  } catch (error) {
    throw asBadForm(error);
  }
}

/** Browsers write a filename's quotes as %22, and React Native alters it further, so the app sends a `name` too. */
function nameOf({ fields: { name }, filename }: MultipartFile): unknown {
  return name && 'value' in name ? name.value : (filename as string | undefined)?.replaceAll('%22', '"');
}

/** Reads the form up to the first of the file's bytes. */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
  if (!request.isMultipart()) throw new Refusal('unsupported_media_type', HOW);
  expectProgress(request);
  const parts = request.parts();
  const part = await nextFile(parts).catch((error: unknown) => Promise.reject(asBadForm(error)));
  if (part?.fieldname !== 'file') throw new Refusal('invalid_request', HOW);
  // The parser would read on to the file's end, which may never come.
  part.file.once('limit', () => part.file.destroy(new Refusal('file_too_large')));
  return { ...parseInput(uploadedFile, { name: nameOf(part), mimeType: part.mimetype }), bytes: bytesOf(part, parts) };
}
