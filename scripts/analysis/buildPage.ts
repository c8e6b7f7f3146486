import { build, type BuildOptions, transform } from 'esbuild';
import { LITERT_BUILD } from '../models';
import { packageFile, PROJECT_ROOT } from '../packageFile';

/** No source but the page itself. `file:` is for Android's ranges; pages from the web cannot use it. */
const CONTENT_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval' blob:",
  'worker-src blob:',
  'connect-src file:',
  "form-action 'none'",
].join('; ');

/** Expo 57's oldest iOS, and the first Android WebView whose decoder has the `dequeue` event. */
const TARGET = ['safari16.4', 'chrome106'];

async function bundle(entry: string, options: BuildOptions): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: PROJECT_ROOT,
    entryPoints: [`src/analysis/page/${entry}`],
    bundle: true,
    minifySyntax: true,
    minifyWhitespace: true,
    target: TARGET,
    ...options,
    write: false,
  });
  return outputFiles[0].text;
}

/** The analysis page: one HTML file with its workers, LiteRT's glue and every drill inside. */
export async function buildPage(): Promise<string> {
  const glue = await transform(packageFile(`${LITERT_BUILD}.js`), { minify: true, target: TARGET });
  const define = {
    DECODING_WORKER: JSON.stringify(await bundle('decodingWorker.ts', {})),
    MEASURING_WORKER: JSON.stringify(await bundle('measuringWorker.ts', {})),
    MODEL_WORKER: JSON.stringify(await bundle('modelWorker.ts', { banner: { js: glue.code } })),
  };
  const script = await bundle('main.ts', { define });
  return `<!doctype html><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}"><script>${script}</script>`;
}
