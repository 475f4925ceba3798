import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { test } from 'node:test';
import { execa } from 'execa';

// Checks the output of `npm run build:phone`, so it runs after that command.

const EXPORT_MAX_BYTES = 6_000_000;

const resolveExportPath = (path) => new URL(`../mobile/dist/${path}`, import.meta.url);

const readExportJson = (path) => JSON.parse(readFileSync(resolveExportPath(path)));

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = readExportJson('metadata.json').fileMetadata[platform];

  test(`the ${platform} bundle has no module from dev/, test/ or server/`, () => {
    const { sources } = readExportJson(`${bundle}.map`);

    const topDirectories = new Set(
      sources.filter((source) => source.startsWith('/')).map((source) => source.split('/')[1]),
    );

    assert.deepEqual(topDirectories, new Set(['domain', 'mobile', 'node_modules']));
  });

  test(`the ${platform} bytecode and assets are at most 6.0 MB`, (context) => {
    const paths = new Set([bundle, ...assets.map(({ path }) => path)]);

    const sizeBytes = [...paths].reduce(
      (total, path) => total + statSync(resolveExportPath(path)).size,
      0,
    );

    context.diagnostic(`${platform}: ${sizeBytes} bytes`);
    assert.ok(sizeBytes <= EXPORT_MAX_BYTES);
  });
}

test('a release build refuses an http server address', async () => {
  const build = execa('npm', ['run', 'build:phone'], {
    env: { EXPO_PUBLIC_API_URL: 'http://api.embossa.example' },
  });

  await assert.rejects(build, /needs an https:\/\/ EXPO_PUBLIC_API_URL/);
});
