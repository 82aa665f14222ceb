import licenses from './generated/licenses.json';

export interface License {
  /** An SPDX identifier. */
  id: string;
  paragraphs: string[];
  packages: { name: string; copyright: string }[];
}

/** `npm run generate:licenses` writes the data. */
export const LICENSES: License[] = licenses;
