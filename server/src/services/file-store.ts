import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';

export type FileStore = Pick<Disk, 'put' | 'getStream' | 'delete'>;

interface BucketSettings {
  bucket: string;
  region: string;
  /** For a service other than Amazon's. */
  endpoint: string | undefined;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

export function createDirectoryFileStore(directory: string): FileStore {
  return new Disk(new FSDriver({ location: directory, visibility: 'private' }));
}

export async function createBucketFileStore(settings: BucketSettings): Promise<FileStore> {
  // The AWS SDK is large, so only a server that uses it loads it.
  const { S3Driver } = await import('flydrive/drivers/s3');
  return new Disk(
    new S3Driver({
      ...settings,
      forcePathStyle: settings.endpoint !== undefined,
      visibility: 'private',
      // New Amazon buckets and several compatible services reject ACLs.
      supportsACL: false,
      requestHandler: { connectionTimeout: 10_000, socketTimeout: 30_000 },
    }),
  );
}
