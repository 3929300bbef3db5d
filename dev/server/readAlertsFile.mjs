import { readFileSync } from 'node:fs';
import { parseAlertFields } from './parseAlertFields.mjs';

// Reads a UTF-8 JSON array of alerts, or a saved `{ alerts }` list reply.
export function readAlertsFile(path) {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(
      readFileSync(path),
    );
    return parseAlerts(JSON.parse(text));
  } catch (error) {
    const reason = error.message.replace(/\s+/g, ' ');
    throw new Error(`Cannot load alerts from ${path}: ${reason}`, {
      cause: error,
    });
  }
}

function parseAlerts(content) {
  const entries = content?.alerts ?? content;
  if (!Array.isArray(entries)) {
    throw new Error('expected a JSON array of alerts');
  }
  if (entries.length > 0 && !entries.some(entry => entry?.title)) {
    throw new Error('no entry has a "title" field');
  }
  const usedIds = new Set();
  return entries.map((entry, index) => {
    const location = `alert ${index + 1}`;
    const fields = parseAlertFields(entry, location);
    if (fields.id && usedIds.has(fields.id)) {
      throw new Error(`${location} repeats id "${fields.id}"`);
    }
    usedIds.add(fields.id);
    return fields;
  });
}
