import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import SwaggerParser from '@apidevtools/swagger-parser';
import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import { parse as parseYaml } from 'yaml';

const CONTRACT_PATH = join(__dirname, '../../../../docs/openapi.yaml');

// Rejects unless the file is valid OpenAPI. Resolves it with references inlined.
export function loadContract() {
  return SwaggerParser.validate(parseYaml(readFileSync(CONTRACT_PATH, 'utf8')));
}

export function getSchemaErrors(schema, value) {
  const ajv = addFormats(new Ajv({ allErrors: true }));
  return ajv.validate(schema, value) ? [] : ajv.errors;
}
