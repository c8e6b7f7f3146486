import { expect, it } from 'vitest';
import { parseMeasureCall } from './measureCall';

it('reads a call, whatever its spaces and letter case', () => {
  expect(
    parseMeasureCall(['a b.mp4', '--drill', ' Dash_10M', '--markers= 0.1, .5 ,0.9,0.5', '--json']),
  ).toEqual({
    clipPath: 'a b.mp4',
    json: true,
    request: {
      drill: 'dash_10m',
      marks: {
        markers: [
          { x: 0.1, y: 0.5 },
          { x: 0.9, y: 0.5 },
        ],
      },
    },
  });
});

it.each([
  ['--drill juggles', /one clip/],
  ['a.mp4', /--drill/],
  ['a.mp4 --drill hop', /no drill called "hop"/],
  ['a.mp4 --drill juggles --fast', /--fast/],
  ['a.mp4 --drill dash_10m', /two markers/],
  ['a.mp4 --drill free_throws', /rim/],
  ['a.mp4 --drill dash_10m --markers=0,1,0,5,0,9,0,5', /decimal commas/],
  ['a.mp4 --drill dash_10m --markers=0.1,,0.9,0.5', /x,y pairs/],
  ['a.mp4 --drill dash_10m --markers=100,400,900,400', /fractions/],
  ['a.mp4 --drill shootaround --rim=.4,.2,.5,.2 --arc=.1,.8,.5,.9', /3 to 7/],
])('names what is wrong with: %s', (call, cause) => {
  expect(() => parseMeasureCall(call.split(' '))).toThrow(cause);
});
