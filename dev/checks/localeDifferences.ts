export interface Translations {
  [key: string]: string | string[] | Translations;
}

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function listKeys(translations: Translations | string[], prefix = ''): string[] {
  return Object.entries(translations).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [prefix + name.replace(PLURAL_SUFFIX_PATTERN, '')]
      : listKeys(value, `${prefix}${name}.`),
  );
}

/** The keys of `source` that `target` lacks. Plural forms differ by language and count as one key. */
export function listMissingKeys(source: Translations, target: Translations): string[] {
  const targetKeys = new Set(listKeys(target));
  return [...new Set(listKeys(source))].filter((key) => !targetKeys.has(key));
}
