import { isBuiltin } from 'node:module';
import { build } from 'esbuild';
import serverPackage from '../../server/package.json';

test('the workspace declares every package that the server imports, also through lib', async () => {
  const { metafile } = await build({
    entryPoints: ['server/main.ts', 'server/readers/ocr/worker.ts'],
    bundle: true,
    platform: 'node',
    packages: 'external',
    metafile: true,
    write: false,
    outdir: '.cache',
  });
  const importPaths = Object.values(metafile.outputs).flatMap(({ imports }) => imports.map(({ path }) => path));
  const packageNames = importPaths.filter((path) => !isBuiltin(path)).map((path) => /^(@[^/]+\/)?[^/]+/.exec(path)[0]);
  expect(packageNames).toContain('fastify');
  expect(packageNames.filter((name) => !(name in serverPackage.dependencies))).toEqual([]);
});
