import concurrently from 'concurrently';

console.log('The app will be at http://localhost:8081. Its first load takes a minute or two.');

const { result } = concurrently(
  [
    'npm run -s dev --workspace server',
    // Offline, Expo asks for no account and sends nothing to its servers.
    { command: 'expo start', env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  ],
  { raw: true, killOthersOn: ['failure', 'success'] },
);
result.catch(() => (process.exitCode = 1));
