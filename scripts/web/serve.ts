import { createServer } from 'node:http';
import { parseArgs } from 'node:util';
import sirv from 'sirv';

const { values } = parseArgs({
  options: { folder: { type: 'string', default: 'dist/web' }, port: { type: 'string', default: '8081' } },
});

// `single` answers the sign-in return path with the app's page; `dev` sees a rebuild without a restart.
createServer(sirv(values.folder, { single: true, dev: true, etag: true })).listen(
  Number(values.port),
  'localhost',
  () => console.log(`The app is at http://localhost:${values.port}`),
);
