const MEGABYTE = 1024 * 1024;
const MAX_BYTES = 7 * MEGABYTE;
const MAX_ASSET_BYTES = 3 * MEGABYTE;

const ENTRY = '/frontend/index.ts';
const NOT_FOR_RELEASE = /^\/(dev|test)\//;

export interface Bundle {
  platform: string;
  bytes: number;
  assetBytes: number;
  /** Paths from the repository's root, as the source map gives them. */
  sources: string[];
}

export function inMegabytes(bytes: number): string {
  return `${(bytes / MEGABYTE).toFixed(2)} MB`;
}

/** What is wrong with a bundle, a sentence each. */
export function judgeBundle({ bytes, assetBytes, sources }: Bundle): string[] {
  const problems = sources
    .filter((source) => NOT_FOR_RELEASE.test(source))
    .map((source) => `It holds ${source}.`);
  // If Metro wrote its paths another way, the search above would find nothing and pass.
  if (!sources.includes(ENTRY)) problems.push(`Its source map does not name ${ENTRY}.`);
  if (bytes > MAX_BYTES) problems.push(`It is over ${inMegabytes(MAX_BYTES)}.`);
  if (assetBytes > MAX_ASSET_BYTES) problems.push(`Its assets are over ${inMegabytes(MAX_ASSET_BYTES)}.`);
  return problems;
}
