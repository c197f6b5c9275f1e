import { plotAccuracy } from './chartGeometry';

test('a day without reviews is a gap, while a lone day and 0% still show', () => {
  const days = [100, null, 0, 50, null].map((percent) => ({ percent }));
  const points = [
    { x: 8, y: 8 },
    { x: 58, y: 108 },
    { x: 83, y: 58 },
  ];
  expect(plotAccuracy(days, 116, 116)).toEqual({ points, segments: [points.slice(1)] });
});
