import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { PlaceSummary } from '@crowd/core';

const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };
const GZIP = { level: 9, memLevel: 9 };

const ENCODERS = {
  br: (body: Buffer) => promisify(brotliCompress)(body, BROTLI),
  gzip: (body: Buffer) => promisify(gzip)(body, GZIP),
  identity: async (body: Buffer) => body,
};

type Encoding = keyof typeof ENCODERS;
export const ENCODINGS = Object.keys(ENCODERS) as Encoding[];

/** A city's list at one moment, serialised once and compressed at most once per encoding. */
export class ListSnapshot {
  /** Covers the places but not `asOf`, so it lasts until a place changes. */
  readonly etag: string;
  private readonly body: Buffer;
  private readonly encoded: Partial<Record<Encoding, Promise<Buffer>>> = {};

  constructor(
    places: PlaceSummary[],
    readonly asOf: number,
  ) {
    const json = JSON.stringify(places);
    this.etag = `W/"${createHash('sha1').update(json).digest('base64url')}"`;
    this.body = Buffer.from(`{"places":${json},"asOf":"${new Date(asOf).toISOString()}"}`);
  }

  bodyIn(encoding: Encoding): Promise<Buffer> {
    return (this.encoded[encoding] ??= ENCODERS[encoding](this.body));
  }
}
