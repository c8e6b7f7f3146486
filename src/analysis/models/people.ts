import { estimatePose } from './pose';
import type { ModelLoader, People } from './types';

export const peopleFrom = (loadModel: ModelLoader): People => ({
  pose: async (picture, crop, quality) =>
    estimatePose(await loadModel(quality === 'lite' ? 'poseLite' : 'poseFull'), picture, crop),
});
