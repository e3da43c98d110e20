// Starts the Go dev server and Expo together. When one of them ends, the other is stopped.
const { concurrently } = require('concurrently');

const { result } = concurrently(
  [
    { name: 'server', command: 'go -C server run ./dev' },
    // Raw output keeps Expo's QR code readable.
    { name: 'app', command: 'expo start dev --dev-client', raw: true },
  ],
  { killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});
