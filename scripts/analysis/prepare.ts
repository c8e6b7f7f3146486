import { prepareAnalysisAssets } from './assets';

void prepareAnalysisAssets();
