import { findDevSources } from './findDevSources';

test.each([
  'dev/demo.ts',
  'test/builders.ts',
  'bench/run.ts',
  'src/domain/day.test.ts',
  'node_modules/react-native-web/dist/index.js',
])('reports %s', (path) => {
  expect(findDevSources(['index.js', path])).toEqual([path]);
});

test("accepts the app's sources and a dependency's own dev directory", () => {
  const paths = ['src/app/App.tsx', 'device/services.ts', 'node_modules/library/dev/index.js'];

  expect(findDevSources(paths)).toEqual([]);
});
