// Checks the exported Hermes bundles: they hold no module from dev/ and stay within the size limit.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const MAX_BUNDLE_BYTES = 8_000_000;

const { fileMetadata } = JSON.parse(fs.readFileSync('dist/metadata.json', 'utf8'));

for (const platform of ['ios', 'android']) {
  const bundlePath = path.join('dist', fileMetadata[platform].bundle);
  const { size } = fs.statSync(bundlePath);
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const ownSources = sources.filter((source) => !source.includes('node_modules/'));

  assert.match(bundlePath, /\.hbc$/, `${platform} bundle is not Hermes bytecode`);
  assert.ok(
    ownSources.some((source) => source.endsWith('src/App.js')),
    `${platform} source map lacks src/App.js`,
  );
  assert.deepEqual(
    ownSources.filter((source) => /(^|\/)(dev|test|e2e)\//.test(source)),
    [],
  );
  assert.ok(
    size < MAX_BUNDLE_BYTES,
    `${platform} bundle has ${size} bytes, expected under ${MAX_BUNDLE_BYTES}`,
  );
  console.log(`${platform}: ${size} bytes, nothing from dev/`);
}
