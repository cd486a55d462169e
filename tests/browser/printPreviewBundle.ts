import { buildPreviewBundle } from '../../dev/preview/previewBundler';

void buildPreviewBundle({ minify: false }).then(code => process.stdout.write(code));
