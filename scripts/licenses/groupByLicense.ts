import type { License } from '../../src/settings/licenses';
import type { AppPackage } from './readAppPackages';

const COPYRIGHT_LINE = /^[ \t#*]*Copyright (?:\([cC]\)|©|\d{4}|(?!License|Holder)[A-Z]).*$/gm;
const DECORATION_PATTERN = /[-=*]{4,}|^[*#]+|\*$/gm;

/** For `A OR B` the first licence is chosen. For `A AND B` the files are in the same order. */
function listLicenseIds({ name, license }: AppPackage): string[] {
  if (license === undefined) return [name];
  return license.replace(/[()]| OR .*/g, '').split(' AND ');
}

function toParagraphs(text: string): string[] {
  return text
    .replace(COPYRIGHT_LINE, '')
    .replace(DECORATION_PATTERN, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');
}

/** The most frequent wording is the standard one; others add notices or differ in layout. */
function selectStandardText(texts: string[]): string[] {
  const wordings = texts.filter(Boolean).map((text) => toParagraphs(text).join('\n'));
  const countUses = (wording: string): number =>
    wordings.filter((other) => other === wording).length;
  return (
    [...wordings].sort((first, second) => countUses(second) - countUses(first))[0]?.split('\n') ??
    []
  );
}

function readCopyright(text: string): string {
  const lines = [...text.matchAll(COPYRIGHT_LINE)].map(([line]) => line.replace(/^\W+/, '').trim());
  return [...new Set(lines)].join('\n');
}

/** Stores each licence's text once, and of each package only its copyright lines. */
export function groupByLicense(packages: AppPackage[]): License[] {
  const uses = packages.flatMap((appPackage) =>
    listLicenseIds(appPackage).map((id, index) => ({
      id,
      name: appPackage.name,
      text: appPackage.licenseTexts[index] ?? '',
    })),
  );
  return [...new Set(uses.map(({ id }) => id))].sort().map((id) => {
    const licenseUses = uses.filter((use) => use.id === id);
    return {
      id,
      paragraphs: selectStandardText(licenseUses.map(({ text }) => text)),
      packages: licenseUses.map(({ name, text }) => ({ name, copyright: readCopyright(text) })),
    };
  });
}
