// A throw-away backend for a parent process. It sends its address, then every row whenever it is asked.
import { everyRow, throwAwayServer } from './throwAway';

const server = await throwAwayServer({ WEB_ORIGINS: process.argv[2], OPERATOR_CONTACT: 'help@example.com' });
process.on('message', async () => process.send!(await everyRow(server.db)));
process.on('disconnect', server.stop);
process.send!(server.url);
