export const SCHEMA_VERSION = 1;
export const MANIFEST_FILE = 'manifest.json';
export const DATA_FILE = 'data.json';
