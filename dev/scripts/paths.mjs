import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.conda/bin/python');
