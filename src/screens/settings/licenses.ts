import about from '../../assets/about.generated.json';

export interface LicensedPackage {
  name: string;
  license: string;
  copyright: string;
  /** Into `licenseTexts`, which holds each distinct text once, without its copyright lines. */
  textIndex: number;
}

export const APP_VERSION: string = about.version;
export const LICENSED_PACKAGES: LicensedPackage[] = about.packages;

export function getLicenseText({ textIndex }: LicensedPackage): string {
  return about.licenseTexts[textIndex] ?? '';
}
