import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe, it } from 'node:test';

const MAX_BUNDLE_BYTES = 6_500_000;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'staffroom-export-'));
after(() => rmSync(outputDirectory, { recursive: true }));
execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', outputDirectory]);

function readOutputJson(filePath) {
  return JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8'));
}

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} bundle`, () => {
    const { bundle, assets } = readOutputJson('metadata.json').fileMetadata[platform];
    const { sources } = readOutputJson(`${bundle}.map`);

    it('holds the real device key module', () => {
      assert.ok(sources.includes('/modules/device-keys/index.ts'));
    });

    it('holds nothing from dev/ or __tests__/', () => {
      const developmentSources = sources.filter((source) => /^\/(dev|__tests__)\//.test(source));

      assert.deepEqual(developmentSources, []);
    });

    it('holds only the icon font and four Inter weights', () => {
      assert.equal(assets.filter(({ ext }) => ext === 'ttf').length, 5);
    });

    it('is at most 6.5 MB of Hermes bytecode', (context) => {
      const { size } = statSync(path.join(outputDirectory, bundle));
      context.diagnostic(`size=${size} bytes`);

      assert.ok(size <= MAX_BUNDLE_BYTES);
    });
  });
}
