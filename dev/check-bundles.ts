// Exports the Android and iOS bundles, and fails if one holds dev code or exceeds the size limit.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 7_000_000;
const OUTPUT_DIRECTORY = 'dist';
const NON_PRODUCT_SOURCE = /^\/?(dev|server|test|e2e)\//;

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => !name.endsWith('.map'));
  if (!fileName) throw new Error(`No bundle in directory=${directory}`);
  const bundlePath = path.join(directory, fileName);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenSources = sources.filter((source) => NON_PRODUCT_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }

  const { size } = statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(
      `The ${platform} bundle has ${size} bytes, expected at most ${MAX_BUNDLE_BYTES}`,
    );
  }
  console.log(`${platform}: ${size} bytes, ${sources.length} modules, none from dev/`);
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeArgs =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const exportArgs = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeArgs];
execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArgs], {
  stdio: ['ignore', 'ignore', 'inherit'],
});
checkBundle('android');
checkBundle('ios');
