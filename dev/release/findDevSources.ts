const DEV_SOURCE_PATTERNS = [
  /^(dev|test|bench)\//,
  /^(src|device)\/.*\.test\.tsx?$/,
  /(^|\/)node_modules\/react-native-web\//,
];

/** Returns the `paths`, relative to the repository root, that a release bundle must not contain. */
export function findDevSources(paths: string[]): string[] {
  return paths.filter((path) => DEV_SOURCE_PATTERNS.some((pattern) => pattern.test(path)));
}
