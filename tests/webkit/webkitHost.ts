// WebKitGTK under WebDriver, standing in for WKWebView: the same engine, with another video decoder.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import { PAGE_PATH } from '../../scripts/analysis/assets';
import { type LocalHost, localFiles } from '../../scripts/analysis/chromiumHost';

const DRIVER_PORT = 4445;
const BRIDGE =
  '<script>outbox = []; ReactNativeWebView = { postMessage: (text) => outbox.push(text) }</script>';
const EXCHANGE = `const [inbox, done] = arguments;
  for (const data of inbox) window.dispatchEvent(new MessageEvent('message', { data }));
  setTimeout(() => done(outbox.splice(0)), 20);`;

async function drive(method: string, path: string, body?: object) {
  const response = await fetch(`http://127.0.0.1:${DRIVER_PORT}${path}`, {
    method,
    body: body && JSON.stringify(body),
  });
  const { value } = await response.json();
  if (!response.ok) throw new Error(value.message);
  return value;
}

async function untilDriverAnswers() {
  for (let tries = 0; tries < 300; tries++) {
    if (await drive('GET', '/status').catch(() => undefined)) return;
    await setTimeout(100);
  }
  throw new Error('WebKit did not start. It needs webkit2gtk-driver, gstreamer1.0-libav and xvfb.');
}

export async function launchWebKit() {
  const driver = spawn('xvfb-run', ['-a', 'WebKitWebDriver', `--port=${DRIVER_PORT}`], {
    // The page draws nothing, and a software OpenGL would only add its libraries to the memory measured.
    env: { ...process.env, WEBKIT_DISABLE_COMPOSITING_MODE: '1', WEBKIT_DISABLE_DMABUF_RENDERER: '1' },
    detached: true,
    stdio: 'ignore',
  });
  await once(driver, 'spawn');
  const group = driver.pid as number;
  await untilDriverAnswers();
  const server = createServer((_, response) =>
    response.writeHead(200, { 'content-type': 'text/html' }).end(readFileSync(PAGE_PATH, 'utf8') + BRIDGE),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { sessionId } = await drive('POST', '/session', { capabilities: {} });
  const session = `/session/${sessionId}`;

  const hostFor = (clipPath: string): LocalHost => ({
    ...localFiles(clipPath, 'messages'),
    open(onMessage) {
      const inbox: string[] = [];
      let isOpen = true;
      async function relay() {
        await drive('POST', `${session}/url`, {
          url: `http://localhost:${(server.address() as AddressInfo).port}/`,
        });
        while (isOpen) {
          const said = await drive('POST', `${session}/execute/async`, {
            script: EXCHANGE,
            args: [inbox.splice(0)],
          });
          for (const text of said) onMessage(JSON.parse(text));
        }
      }
      relay().catch((error) => onMessage({ type: 'crashed', detail: String(error) }));
      return { send: (message) => inbox.push(JSON.stringify(message)), close: () => (isOpen = false) };
    },
  });

  async function close() {
    // The driver can drop a request to end its session while the page's last exchange is under way.
    server.close();
    process.kill(-group);
    await once(driver, 'exit');
  }

  async function pageProcesses() {
    const { stdout } = await promisify(execFile)('pgrep', ['-g', String(group), 'WebKitWebProces']);
    return stdout.trim().split('\n').map(Number);
  }
  return { hostFor, pageProcesses, close };
}
