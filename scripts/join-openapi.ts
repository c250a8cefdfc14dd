/** Joins the per-feature files in server/api/parts into server/api/openapi.yaml. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { parse, stringify } from 'yaml';

type YamlMap = Record<string, unknown>;

const API_DIRECTORY = path.join(__dirname, '..', 'server', 'api');
const PARTS_DIRECTORY = path.join(API_DIRECTORY, 'parts');
const BASE_FILE_NAME = 'base.yaml';
const HEADER = '# Generated from parts/*.yaml by `npm run generate`. Do not edit.\n';

/** Maps are merged down to `paths.<path>.<method>` and `components.<kind>.<name>`. */
const DEFINITION_DEPTH = 3;

function readPart(fileName: string): YamlMap {
  return parse(readFileSync(path.join(PARTS_DIRECTORY, fileName), 'utf8')) as YamlMap;
}

function mergeDefinitions(target: YamlMap, source: YamlMap, parentKeys: string[]): void {
  for (const [key, value] of Object.entries(source)) {
    const keys = [...parentKeys, key];
    if (!(key in target)) {
      target[key] = value;
    } else if (keys.length < DEFINITION_DEPTH) {
      mergeDefinitions(target[key] as YamlMap, value as YamlMap, keys);
    } else {
      throw new Error(`${keys.join('.')} is defined in two parts`);
    }
  }
}

const contract = readPart(BASE_FILE_NAME);
for (const fileName of readdirSync(PARTS_DIRECTORY).sort()) {
  if (fileName !== BASE_FILE_NAME) {
    mergeDefinitions(contract, readPart(fileName), []);
  }
}
writeFileSync(
  path.join(API_DIRECTORY, 'openapi.yaml'),
  HEADER + stringify(contract, { aliasDuplicateObjects: false, lineWidth: 100 }),
);
