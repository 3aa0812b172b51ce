import { serveExport } from '../../dev/preview/serve-export';

void serveExport(Number(process.argv[2]));
