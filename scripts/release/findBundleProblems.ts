const MAX_HERMES_BYTES = 9_000_000;

const DEVELOPMENT_MODULE_PATTERN =
  /^(dev|test)\/|^(?!node_modules\/).*(\.test\.tsx?$|\/fixtures\/)/;

const FORBIDDEN_PATTERNS = {
  'a fake': /createFake[A-Z]\w*|fake-store-key/,
  'a test login': /@belfry\.test|belfry-(student|moderator|portal)|JBSWY3DPEHPK3PXP/,
  // React Native's own code names Metro's default port, 8081.
  'an emulator address': /demo-belfry|(127\.0\.0\.1|10\.0\.2\.2|localhost):(?!8081)\d{4,5}/,
};

export interface Bundle {
  file: string;
  content: Buffer;
  /** Relative to the repository root. */
  modulePaths: string[];
  /** A module that must be listed, which proves that `modulePaths` was read correctly. */
  entryPath: string;
}

export function findBundleProblems({ file, content, modulePaths, entryPath }: Bundle): string[] {
  const problems = modulePaths
    .filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
    .map((modulePath) => `includes ${modulePath}`);
  if (!modulePaths.includes(entryPath)) problems.push(`does not list its entry ${entryPath}`);

  // Hermes bytecode stores ASCII strings unencoded.
  const text = content.toString('latin1');
  for (const [description, pattern] of Object.entries(FORBIDDEN_PATTERNS)) {
    const match = pattern.exec(text);
    if (match !== null) problems.push(`holds ${description}: ${match[0]}`);
  }
  if (file.endsWith('.hbc') && content.length > MAX_HERMES_BYTES) {
    problems.push(`must be <= ${MAX_HERMES_BYTES} bytes, got ${content.length}`);
  }
  return problems.map((problem) => `${file} ${problem}`);
}
