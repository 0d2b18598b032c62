import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { requireInput } from '../../core/contract/check-input';
import { Refusal } from '../../core/contract/refusal';
import type { Route } from '../../core/contract/route';

export interface RequestInput {
  params: Record<string, string>;
  query: unknown;
  body: unknown;
  file?: Buffer;
}

/** Left to itself, the parser reads to the end of a file that is too large before it says so. */
function readFilePart(part: MultipartFile): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    part.file.once('limit', () => reject(new Refusal('photo_too_heavy')));
    part.toBuffer().then(resolve, reject);
  });
}

async function readUpload(
  request: FastifyRequest,
): Promise<{ fields: object; file?: Buffer }> {
  const fields: [string, unknown][] = [];
  let file: Buffer | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'field') {
        fields.push([part.fieldname, part.value]);
      } else {
        file = await readFilePart(part);
      }
    }
  } catch (error) {
    // The multipart parser's own errors have no status.
    throw error instanceof Refusal || 'statusCode' in (error as Error)
      ? error
      : new Refusal('unreadable_request', { cause: (error as Error).message });
  }
  return { fields: Object.fromEntries(fields), file };
}

export async function readInput(
  route: Route,
  request: FastifyRequest,
): Promise<RequestInput> {
  const params = request.params as Record<string, string>;
  if (Object.values(params).some(value => value.includes('\0'))) {
    throw new Refusal('not_found');
  }
  const { fields = request.body ?? {}, file } = route.upload
    ? await readUpload(request)
    : {};
  // `?siteId=` is a filter left blank.
  const filters = Object.entries(request.query as object).filter(
    ([, value]) => value !== '',
  );
  return {
    params,
    query:
      route.query && requireInput(route.query, Object.fromEntries(filters)),
    body: route.body && requireInput(route.body, fields),
    file,
  };
}
