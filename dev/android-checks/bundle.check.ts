import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { before, test } from 'node:test';

import { createTemporaryDirectory, listFiles, runTool } from './project';

const DEVELOPMENT_SOURCE =
  /^\/(dev|e2e|benchmarks)\/|^\/mobile\/.*\/testing\/|\/node_modules\/react-native-web\//;

const outputDirectory = createTemporaryDirectory();
/** Paths from the repository root. */
let sources: string[];

before(() => {
  // Bytecode does not change the list of sources, and its compiler does not run on every CPU.
  const options = ['--source-maps', '--no-bytecode', '--output-dir', outputDirectory];
  runTool('expo', ['export', '--platform', 'android', ...options]);
  sources = listFiles(outputDirectory, /\.map$/).flatMap(
    (file) => (JSON.parse(readFileSync(file, 'utf8')) as { sources: string[] }).sources,
  );
});

void test("the bundle contains the Kotlin module's binding", () => {
  assert.ok(sources.includes('/mobile/modules/app-lock/index.ts'));
});

void test("a release build without the server's address fails and names the setting", () => {
  const options = { serverUrl: '' };

  assert.throws(
    () => runTool('expo', ['export', '--output-dir', outputDirectory], options),
    /needs EXPO_PUBLIC_SERVER_URL/,
  );
});

void test('the bundle contains no development code', () => {
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
});
