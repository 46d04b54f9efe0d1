import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';

export type FileStore = Pick<Disk, 'put' | 'getStream' | 'delete'>;

export function createDirectoryFileStore(directory: string): FileStore {
  return new Disk(new FSDriver({ location: directory, visibility: 'private' }));
}
