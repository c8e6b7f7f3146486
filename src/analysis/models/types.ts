import type { Point } from '../contract';
import type { TurnedBox } from '../frames/types';

export type ModelKey = 'poseLite' | 'poseFull' | 'objectDetector';

/**
 * Runs a model on one input and returns its outputs in order. The input is copied before the call returns, and
 * the model runs on another thread, so a drill can go on to later frames and await the outputs when it needs them.
 */
export type Model = (input: Float32Array) => Promise<Float32Array[]>;

/** Loads a model the first time that it is asked for. */
export type ModelLoader = (key: ModelKey) => Promise<Model>;

export interface Landmark extends Point {
  /** From 0 to 1. */
  visibility: number;
}

export interface Pose {
  /** BlazePose's 33 landmarks in upright pixels, indexed by `JOINT`. */
  landmarks: Landmark[];
  /** From 0 to 1: how sure the model is that the crop holds a person. */
  presence: number;
  /** Where to look for the same person in a nearby frame. */
  nextCrop: TurnedBox;
}
