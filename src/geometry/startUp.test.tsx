jest.mock('clipper2-ts', () => {
  throw new Error('clipper2 was loaded');
});

test('start-up does not load clipper2', () => {
  expect(() => require('../App')).not.toThrow();
  expect(() => require('./offset')).toThrow('clipper2 was loaded');
});
