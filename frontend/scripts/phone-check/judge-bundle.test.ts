import { judgeBundle } from './judge-bundle';

const MEGABYTE = 1024 * 1024;
const ENTRY = '/frontend/index.ts';

function bundle(changes = {}) {
  return { platform: 'ios', bytes: 7 * MEGABYTE, assetBytes: 3 * MEGABYTE, sources: [ENTRY], ...changes };
}

test('a bundle right at the limits passes', () => {
  expect(judgeBundle(bundle())).toEqual([]);
});

test.each(['/dev/app/stand-ins.ts', '/test/factories/tasks.ts'])('a bundle that holds %s fails', (source) => {
  expect(judgeBundle(bundle({ sources: [ENTRY, source] }))).toEqual([`It holds ${source}.`]);
});

test("a library's own dev folder is not mistaken for ours", () => {
  expect(judgeBundle(bundle({ sources: [ENTRY, '/node_modules/library/dev/index.js'] }))).toEqual([]);
});

test('a source map whose paths start elsewhere fails', () => {
  const sources = ['../frontend/index.ts', '../dev/app/stand-ins.ts'];

  expect(judgeBundle(bundle({ sources }))).toEqual(['Its source map does not name /frontend/index.ts.']);
});

test('a bundle over 7 MB fails', () => {
  expect(judgeBundle(bundle({ bytes: 7 * MEGABYTE + 1 }))).toEqual(['It is over 7.00 MB.']);
});

test('assets over 3 MB fail', () => {
  expect(judgeBundle(bundle({ assetBytes: 3 * MEGABYTE + 1 }))).toEqual(['Its assets are over 3.00 MB.']);
});
