import { squareAroundFrame } from './crop';
import { findPeople } from './personDetector';
import { estimatePose } from './pose';
import type { ModelLoader, People } from './types';

export const peopleFrom = (loadModel: ModelLoader): People => ({
  find: async (picture, within = squareAroundFrame(picture)) =>
    findPeople(await loadModel('personDetector'), picture, within),
  pose: async (picture, crop, quality) =>
    estimatePose(await loadModel(quality === 'lite' ? 'poseLite' : 'poseFull'), picture, crop),
});
