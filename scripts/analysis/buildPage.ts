import { readFileSync } from 'node:fs';
import { build, type BuildOptions, type Plugin, transform } from 'esbuild';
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

const assembleWat: Plugin = {
  name: 'wat',
  setup: ({ onLoad }) =>
    onLoad({ filter: /\.wat$/ }, async ({ path }) => {
      const wabt = await (await import('wabt')).default();
      const { buffer } = wabt.parseWat(path, readFileSync(path, 'utf8'), { simd: true }).toBinary({});
      return { contents: buffer, loader: 'binary' };
    }),
};

/** One of src/analysis's modules, with all that it imports, as a script. */
export async function bundle(entry: string, options: BuildOptions = {}): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: PROJECT_ROOT,
    entryPoints: [`src/analysis/${entry}`],
    plugins: [assembleWat],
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
    DECODING_WORKER: JSON.stringify(await bundle('page/decodingWorker.ts')),
    MEASURING_WORKER: JSON.stringify(await bundle('page/measuringWorker.ts')),
    MODEL_WORKER: JSON.stringify(await bundle('page/modelWorker.ts', { banner: { js: glue.code } })),
  };
  const script = await bundle('page/main.ts', { define });
  return `<!doctype html><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}"><script>${script}</script>`;
}
