// Builds the phone bundles as Xcode and Gradle do, and fails if a release holds unshipped code.
// Extra arguments go to `react-native bundle`, as in `npm run check:bundles -- --max-workers 2`.
import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import {tmpdir} from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.dirname(import.meta.dirname);
const PLATFORMS = ['ios', 'android'];
const UNSHIPPED_PATH = /(^|\/)(dev|test|bench)\/|^server\/|\.test\.tsx?$/;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const require = createRequire(import.meta.url);

const resolvePackageFile = (packageName, filePath) =>
  path.join(require.resolve(`${packageName}/package.json`), '..', filePath);

const runCommand = (command, args) =>
  execFileSync(command, args, {
    cwd: PROJECT_ROOT,
    env: {...process.env, LIDWELL_SERVER_URL: 'https://lidwell.invalid'},
    stdio: ['ignore', 'ignore', 'inherit'],
  });

const buildBundle = ({entryFile, platform, isDev, bundlePath}) =>
  runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    `--entry-file=${entryFile}`,
    `--platform=${platform}`,
    `--dev=${isDev}`,
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
    ...process.argv.slice(2),
  ]);

/** Returns the size of the bytecode in bytes. */
const compileBytecode = ({bundlePath, isDev}) => {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(
    resolvePackageFile(
      'hermes-compiler',
      `hermesc/${HERMESC_PATHS[process.platform]}`,
    ),
    [
      '-emit-binary',
      '-w',
      isDev ? '-Og' : '-O',
      '-out',
      bytecodePath,
      bundlePath,
    ],
  );
  return statSync(bytecodePath).size;
};

const listUnshippedSources = ({bundlePath}) =>
  JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'))
    .sources.map(source =>
      path.relative(PROJECT_ROOT, source).replaceAll(path.sep, '/'),
    )
    .filter(
      source =>
        !source.includes('node_modules/') && UNSHIPPED_PATH.test(source),
    );

const checkBundle = bundle => {
  const label = `${bundle.platform} ${bundle.entryFile}`;
  buildBundle(bundle);
  const unshippedSources = listUnshippedSources(bundle);
  if (!bundle.isDev && unshippedSources.length > 0) {
    throw new Error(`${label} holds ${unshippedSources.join(', ')}`);
  }
  // The dev entry is in dev/, so finding nothing there means that the check is broken.
  if (bundle.isDev && unshippedSources.length === 0) {
    throw new Error(`the source map of ${label} lists no file from dev/`);
  }
  const megabytes = (compileBytecode(bundle) / 1e6).toFixed(1);
  console.log(`${label}: ${megabytes} MB of Hermes bytecode`);
};

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'lidwell-bundles-'));
try {
  const bundlePath = path.join(outputDirectory, 'main.jsbundle');
  for (const platform of PLATFORMS) {
    checkBundle({entryFile: 'index.js', platform, isDev: false, bundlePath});
  }
  // One platform is enough: the dev entry adds no platform-specific file.
  checkBundle({
    entryFile: 'dev/native/index.js',
    platform: 'android',
    isDev: true,
    bundlePath,
  });
} finally {
  rmSync(outputDirectory, {recursive: true});
}
