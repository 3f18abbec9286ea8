import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, readProjectFile } from './runner/paths';

const OUTPUT_FILE = 'src/assets/about.generated.json';
const FONTS = [
  { name: 'BIZ UDPGothic', file: 'src/assets/fonts/BIZUDPGothic-OFL.txt' },
  { name: 'Rubik', file: 'src/assets/fonts/Rubik-OFL.txt' },
];
const COPYRIGHT_LINE_PATTERN = /^\s*(Copyright\s+(\([cC]\)|©|\d{4}).*)$/gm;

interface Manifest {
  version: string;
  license?: string;
  dependencies?: Record<string, string>;
}

interface LicenseSource {
  name: string;
  license: string;
  /** `null` for a package that names its license but ships no text. */
  text: string | null;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readProjectFile(path.join(directory, 'package.json'))) as Manifest;
}

function readPackageLicense(name: string): LicenseSource {
  const directory = path.join('node_modules', name);
  const files = readdirSync(path.join(PROJECT_DIRECTORY, directory)).sort();
  const licenseFile = files.find((file) => /^licen[cs]e(\.md|\.txt)?$/i.test(file));
  return {
    name,
    license: readManifest(directory).license ?? 'See text',
    text: licenseFile ? readProjectFile(path.join(directory, licenseFile)) : null,
  };
}

/** The app's dependencies and theirs, except React Native's, which are mostly build tools. */
function listPackageNames(): string[] {
  const listDependencies = (directory: string): string[] =>
    Object.keys(readManifest(directory).dependencies ?? {});
  const directNames = listDependencies('.');
  const indirectNames = directNames
    .filter((name) => name !== 'react-native')
    .flatMap((name) => listDependencies(path.join('node_modules', name)))
    .filter((name) => !/^@(types|babel)\//.test(name));
  return [...new Set([...directNames, ...indirectNames])].sort();
}

/** Drops the copyright lines and the hard line breaks, which wrap badly on a phone. */
function formatLicenseBody(text: string): string {
  return text
    .replace(COPYRIGHT_LINE_PATTERN, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/(\s|[-=]{4,})+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '' && !/^[#(\s]*(The )?MIT License/i.test(paragraph))
    .join('\n\n');
}

const sources = [
  ...FONTS.map(({ name, file }) => ({ name, license: 'OFL-1.1', text: readProjectFile(file) })),
  ...listPackageNames().map(readPackageLicense),
];
const licenseTexts: string[] = [];
const packages = sources.map(({ name, license, text }) => {
  const sameLicenseText = sources.find((source) => source.license === license && source.text)?.text;
  const body = formatLicenseBody(text ?? sameLicenseText ?? license);
  if (!licenseTexts.includes(body)) licenseTexts.push(body);
  const copyrightLines = [...(text ?? '').matchAll(COPYRIGHT_LINE_PATTERN)].map((match) =>
    match[1]?.trim(),
  );
  return {
    name,
    license,
    copyright: copyrightLines.join('\n'),
    textIndex: licenseTexts.indexOf(body),
  };
});

const about = { version: readManifest('.').version, packages, licenseTexts };
writeFileSync(path.join(PROJECT_DIRECTORY, OUTPUT_FILE), `${JSON.stringify(about, null, 2)}\n`);
