import { exportApp } from '../../dev/exportApp';
import { serveExport } from '../../dev/serveExport';
import { APP_PORT, BACKEND_PORT } from './ports';

void serveExport(
  exportApp('dev', 'web', { EXPO_PUBLIC_BACKEND_PORT: String(BACKEND_PORT) }),
  APP_PORT,
);
