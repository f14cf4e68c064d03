// Checks the output of `expo export` for iOS and Android.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.join(__dirname, '../dist/native');
const MAX_ANDROID_MEGABYTES = 6;
const HERMES_MAGIC = 'c61fbc03c103191f';

const readOutput = (relativePath) => fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath));
const { fileMetadata } = JSON.parse(readOutput('metadata.json'));

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  assert.equal(
    readOutput(bundle).toString('hex', 0, 8),
    HERMES_MAGIC,
    `${bundle} is not Hermes bytecode`,
  );

  const { sources } = JSON.parse(readOutput(`${bundle}.map`));
  const projectSources = sources.filter((source) => !source.includes('node_modules'));
  assert.ok(
    projectSources.some((source) => source.includes('components/')),
    `${bundle}.map lists no project source`,
  );
  const toolingSources = projectSources.filter((source) =>
    /(^|\/)(dev|test|e2e)\/|\.test\./.test(source),
  );
  assert.deepEqual(toolingSources, [], `${bundle} contains development or test modules`);

  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const megabytes =
    [...filePaths].reduce((sum, filePath) => sum + readOutput(filePath).length, 0) / 1e6;
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB of bytecode and assets, with no development or test module`,
  );
  if (platform === 'android') {
    assert.ok(
      megabytes <= MAX_ANDROID_MEGABYTES,
      `The Android output exceeds ${MAX_ANDROID_MEGABYTES} MB`,
    );
  }
}
