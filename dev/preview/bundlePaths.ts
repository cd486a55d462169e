const ENTRY_MODULE = 'dev/preview/previewEntry';

export const ENTRY_FILE = `${ENTRY_MODULE}.tsx`;
export const DEVELOPMENT_BUNDLE_PATH = `/${ENTRY_MODULE}.bundle?platform=web&dev=true&minify=false`;
