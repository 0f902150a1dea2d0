import fs from 'node:fs';
import path from 'node:path';
import i18next from 'i18next';
import { ROOT_DIRECTORY } from '../../dev/scripts/paths.mjs';

/** Returns the app's `t` function, so that a scene can find controls in any language. */
export function createTranslator(language) {
  const directory = path.join(ROOT_DIRECTORY, 'src/locales', language);
  const namespaces = fs
    .readdirSync(directory)
    .filter(name => name.endsWith('.json'))
    .map(name => [
      path.basename(name, '.json'),
      JSON.parse(fs.readFileSync(path.join(directory, name), 'utf8')),
    ]);
  return i18next.createInstance().init({
    lng: language,
    defaultNS: 'common',
    resources: { [language]: Object.fromEntries(namespaces) },
    interpolation: { escapeValue: false },
  });
}
