// The models have a thread of their own, so that compiling and running them overlaps the drill's pixel work.
import { MODELS_FOR } from '../models/needs';
import { MODEL_INPUT_LENGTH, modelLoader } from '../models/runtime';
import type { ModelKey, ModelLoader } from '../models/types';
import { serveModels } from './remoteModels';
import { onPageMessage, openFile } from './workerScope';

/** Engines optimise WebAssembly only once it has run, so a model's first runs are several times slower. */
const REHEARSALS = 2;

let isInUse = false;

const afterWaitingMessages = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

async function rehearse(loadModel: ModelLoader, keys: readonly ModelKey[]): Promise<void> {
  const models = await Promise.all(keys.map(loadModel));
  for (let round = 0; round < REHEARSALS; round++) {
    for (const model of models) {
      await afterWaitingMessages();
      if (!isInUse) await model(new Float32Array(MODEL_INPUT_LENGTH));
    }
  }
}

onPageMessage('prepare', async ({ kind, assets }) => {
  const loadModel = modelLoader((key) => openFile(key, assets[key]).read(0, assets[key].size));
  onPageMessage('start', async (_, [caller]) =>
    serveModels((key) => {
      isInUse = true;
      return loadModel(key);
    }, caller),
  );
  // A model that does not load fails the analysis when it is called.
  await rehearse(loadModel, MODELS_FOR[kind]).catch(() => undefined);
});
