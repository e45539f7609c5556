import path from 'node:path';
import { readConfig } from '@fanlight/server/src/config.js';
import { generateToken } from '@fanlight/server/src/secrets.js';

export const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../output');
export const PREVIEW_DIRECTORY = path.resolve(import.meta.dirname, '../../dev/dist');
export const UPLOAD_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'uploads');

/** The server's and the browser's clocks start here in every test: Friday, 3:20 PM in the demo building. */
export const START_TIME = new Date('2027-01-08T20:20:00Z');

export function buildServerConfig(databaseUrl, uploadDirectory = UPLOAD_DIRECTORY) {
  return readConfig({
    DATABASE_URL: databaseUrl,
    JWT_SECRET: generateToken(),
    HOST: '127.0.0.1',
    PORT: '0',
    UPLOAD_DIRECTORY: uploadDirectory,
  });
}
