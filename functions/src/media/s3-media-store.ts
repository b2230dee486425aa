import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';

import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { getSignedUrl } from '@aws-sdk/s3-request-presigner';
import { AppError, MEDIA_URL_LIFETIME_MS } from '@deckroam/domain';

import type { MediaStore } from './media-store';

const URL_LIFETIME_SECONDS = MEDIA_URL_LIFETIME_MS / 1000;

interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** A `MediaStore` on any server that speaks the S3 protocol. */
export function createS3MediaStore(settings: S3Settings): MediaStore {
  const { endpoint, region, bucket, accessKeyId, secretAccessKey } = settings;
  const client = new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: true,
    // The default would put the checksum of an empty body into each presigned PUT URL.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 10_000, socketTimeout: 60_000 },
  });

  return {
    async put({ id, path, contentType }, onProgress) {
      const upload = new Upload({
        client,
        params: { Bucket: bucket, Key: id, Body: createReadStream(path), ContentType: contentType },
      });
      if (onProgress) upload.on('httpUploadProgress', ({ loaded = 0 }) => onProgress(loaded));
      await upload.done();
    },

    getUrl(id) {
      const command = new GetObjectCommand({ Bucket: bucket, Key: id });
      return getSignedUrl(client, command, { expiresIn: URL_LIFETIME_SECONDS });
    },

    async delete(id) {
      await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: id }));
    },

    getUploadUrl(id, sizeBytes) {
      const command = new PutObjectCommand({ Bucket: bucket, Key: id, ContentLength: sizeBytes });
      return getSignedUrl(client, command, {
        expiresIn: URL_LIFETIME_SECONDS,
        signableHeaders: new Set(['content-length']),
      });
    },

    async read(id, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      try {
        const { Body } = await client.send(
          new GetObjectCommand({ Bucket: bucket, Key: id, Range }),
        );
        return Body as Readable;
      } catch (error) {
        if (!(error instanceof NoSuchKey)) throw error;
        throw new AppError('not-found', `media object ${id} does not exist`, { cause: error });
      }
    },

    async *list(prefix) {
      const pages = paginateListObjectsV2({ client }, { Bucket: bucket, Prefix: prefix });
      for await (const page of pages) {
        for (const { Key, Size, LastModified } of page.Contents ?? []) {
          if (Key === undefined || Size === undefined || LastModified === undefined) {
            throw new Error(`an object under ${prefix} lacks Key, Size or LastModified`);
          }
          yield { id: Key, sizeBytes: Size, modifiedAt: LastModified.getTime() };
        }
      }
    },
  };
}
