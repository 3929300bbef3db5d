import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { sendError } from './sendError.mjs';

const ajv = addFormats(new Ajv());

// Returns middleware that answers 400 unless `request[part]` is an object that
// matches the JSON Schema keywords in `schema`.
export function validateRequest(part, schema) {
  const isValid = ajv.compile({ type: 'object', ...schema });
  return (request, response, next) => {
    if (isValid(request[part] ?? {})) {
      next();
    } else {
      sendError(response, 400, 'invalid_request');
    }
  };
}
