#!/usr/bin/env node
import { readConfig } from './config';
import { connect } from './db/connect';
import { OPERATOR_COMMANDS, runOperatorCommand } from './operator';
import { startServer } from './server';

const USAGE = `Usage: athlete-drill-tracking-server [${OPERATOR_COMMANDS.map((name) => `${name} EMAIL`).join(' | ')}]`;

async function serveUntilStopped(): Promise<void> {
  const server = await startServer(readConfig(process.env));
  console.log(`The backend is listening on ${server.url}`);
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await server.stop();
}

async function main(args: string[]): Promise<void> {
  if (args.length === 0) return serveUntilStopped();
  const command = OPERATOR_COMMANDS.find((name) => name === args[0]);
  if (!command || args.length !== 2) {
    console.error(USAGE);
    process.exit(2);
  }
  const { db, scrub, close } = await connect(readConfig(process.env));
  try {
    console.log(await runOperatorCommand(db, command, args[1]));
    await scrub();
  } finally {
    await close();
  }
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message || error);
  process.exit(1);
});
