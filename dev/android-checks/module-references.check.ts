// The part of an Android build's linking that can be checked without the Android SDK.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import configPlugins from 'expo/config-plugins';

import { MOBILE_DIRECTORY } from '../stack/directories';
import { listFiles } from './project';

const NAMESPACE = 'app.hushblock.applock';
const MODULE_DIRECTORY = path.join(MOBILE_DIRECTORY, 'modules/app-lock');
const PUBLIC_DECLARATION = /^(?:data |enum )?(?:class|interface|fun) (\w+)/gm;

const manifestFile = path.join(MODULE_DIRECTORY, 'android/src/main/AndroidManifest.xml');
const resourceFiles = listFiles(path.join(MODULE_DIRECTORY, 'android/src/main/res'), /\.\w+$/);
const xmlFiles = [manifestFile, ...resourceFiles.filter((file) => file.endsWith('.xml'))];
const androidFiles = listFiles(path.join(MODULE_DIRECTORY, 'android/src'), /\.kt$/);
const coreFiles = listFiles(path.join(MODULE_DIRECTORY, 'core/src/main'), /\.kt$/);

void test('every XML file is well formed', async () => {
  for (const file of xmlFiles) {
    await assert.doesNotReject(configPlugins.XML.parseXMLAsync(readFileSync(file, 'utf8')), file);
  }
});

void test('every resource that the manifest, the resources and Kotlin refer to exists', () => {
  const references = [
    ...findMatches(xmlFiles, /[">]@(\w+)\/(\w+)/g),
    ...findMatches(androidFiles, /(?<![.\w])R\.(\w+)\.(\w+)/g),
  ];
  const definitions = [
    ...resourceFiles.map((file) => `${path.basename(path.dirname(file))}/${path.parse(file).name}`),
    ...findMatches(xmlFiles, /<(\w+) name="(\w+)"/g),
    ...findMatches(xmlFiles, /@\+(id)\/(\w+)/g),
  ];

  assertAllDefined(references, definitions);
});

void test('every class that the manifest names exists', () => {
  const classNames = findMatches([manifestFile], /android:name="\.(\w+)"/g);

  assertAllDefined(
    classNames.map((name) => `${NAMESPACE}.${name}`),
    listDeclarations(androidFiles),
  );
});

void test('everything that the Android layer imports from the core exists', () => {
  const imports = findMatches(androidFiles, /^import (app\.hushblock\.\S+)/gm);

  assertAllDefined(imports, listDeclarations(coreFiles));
});

void test('every member of the TypeScript binding is defined in Kotlin', () => {
  const members = findMatches([path.join(MODULE_DIRECTORY, 'index.ts')], /^ {2}(\w+):/gm);
  const definitions = [
    ...findMatches(androidFiles, /(?:AsyncFunction|Constant)\("(\w+)"\)/g),
    ...findMatches(coreFiles, /\("(on\w+)"\)/g),
  ];

  assertAllDefined(members, definitions);
});

void test('the core imports no JDK package that Android 7 lacks', () => {
  const pattern = /^import (java\.(?:time|nio\.file|net\.http|util\.Base64)\S*)/gm;

  assert.deepEqual(findMatches(coreFiles, pattern), []);
});

/** Returns the capture groups of each match, joined with "/". */
function findMatches(files: string[], pattern: RegExp): string[] {
  const matches = files.flatMap((file) => [...readFileSync(file, 'utf8').matchAll(pattern)]);
  return matches.map(([, ...groups]) => groups.join('/'));
}

function listDeclarations(kotlinFiles: string[]): string[] {
  return kotlinFiles.flatMap((file) => {
    const [packageName] = findMatches([file], /^package (\S+)/gm);
    return findMatches([file], PUBLIC_DECLARATION).map((name) => `${packageName}.${name}`);
  });
}

function assertAllDefined(references: string[], definitions: string[]): void {
  assert.notEqual(references.length, 0, 'The pattern matched no reference');
  assert.deepEqual(
    references.filter((reference) => !definitions.includes(reference)),
    [],
  );
}
