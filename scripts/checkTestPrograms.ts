import { chromiumPath } from './chromium';
import { programPath } from './programs';

console.log(`Chromium: ${chromiumPath()}`);
console.log(`ffmpeg: ${programPath(['ffmpeg'], 'Install it: the tests make their clips with it.')}`);
