import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { XMLParser } from 'fast-xml-parser';

const root = join(__dirname, '..');
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name) => ['uses-permission', 'meta-data'].includes(name),
});
const readManifest = (path) => parser.parse(fs.readFileSync(path, 'utf8')).manifest;

/** Generates the native projects' text files, which needs neither platform's SDK. */
function prebuild(variant) {
  const dir = fs.mkdtempSync(join(tmpdir(), 'sail-loft-native-'));
  try {
    for (const name of ['package.json', 'app.config.ts', 'assets'])
      fs.cpSync(join(root, name), join(dir, name), { recursive: true });
    fs.symlinkSync(join(root, 'node_modules'), join(dir, 'node_modules'), 'junction');
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
      cwd: dir,
      env: { ...process.env, APP_VARIANT: variant, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    });
    const read = (pattern) => fs.readFileSync(join(dir, fs.globSync(pattern, { cwd: dir })[0]), 'utf8');
    return {
      manifest: readManifest(join(dir, 'android/app/src/main/AndroidManifest.xml')),
      infoPlist: read('ios/*/Info.plist').replace(/\s/g, ''),
      expoPlist: read('ios/*/Supporting/Expo.plist').replace(/\s/g, ''),
      entitlements: read('ios/*/*.entitlements'),
      xcodeProject: read('ios/*.xcodeproj/project.pbxproj'),
    };
  } finally {
    fs.rmSync(dir, { recursive: true });
  }
}

/** Gradle merges in every library's manifest, less what the app's own removes. */
function grantedPermissions(manifest) {
  const libraries = fs
    .globSync('node_modules/{*,@*/*}/{android,ReactAndroid}/src/{main,release}/AndroidManifest.xml', {
      cwd: root,
    })
    .map((path) => readManifest(join(root, path)));
  expect(libraries.length).toBeGreaterThan(10);
  const all = [manifest, ...libraries].flatMap((each) => each['uses-permission'] ?? []);
  const removed = manifest['uses-permission'].filter(({ node }) => node === 'remove').map(({ name }) => name);
  return [...new Set(all.map(({ name }) => name))].filter((name) => !removed.includes(name));
}

describe('a release build', () => {
  let app;
  beforeAll(() => {
    app = prebuild('');
  }, 120_000);

  it('asks for no Android permission, even through a library', () => {
    expect(grantedPermissions(app.manifest)).toEqual([]);
  });

  it('asks for no iOS permission or capability', () => {
    expect(app.infoPlist).not.toMatch(/UsageDescription|NSBonjourServices|UIBackgroundModes/);
    expect(app.entitlements).not.toContain('<key>');
  });

  it("stays out of Android's cloud backup", () => {
    expect(app.manifest.application.allowBackup).toBe('false');
    expect(app.manifest.application.supportsRtl).toBe('false');
  });

  it('looks for no updates', () => {
    expect(app.manifest.application['meta-data']).toContainEqual({
      name: 'expo.modules.updates.ENABLED',
      value: 'false',
    });
    expect(app.expoPlist).toContain('<key>EXUpdatesEnabled</key><false/>');
  });

  it('opens sailloft:// links', () => {
    expect(JSON.stringify(app.manifest.application.activity)).toContain('"scheme":"sailloft"');
    expect(app.infoPlist).toContain('<string>sailloft</string>');
  });

  it("keeps an open form when Android's text or display size changes", () => {
    const handled = app.manifest.application.activity.configChanges.split('|');
    expect(handled).toEqual(expect.arrayContaining(['fontScale', 'density', 'orientation', 'uiMode']));
  });

  it('follows dark mode and runs on an iPad', () => {
    expect(app.infoPlist).toContain('<key>UIUserInterfaceStyle</key><string>Automatic</string>');
    expect(app.xcodeProject).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  });
});

it('lets a development build reach its server, under an identifier of its own', () => {
  const app = prebuild('development');
  expect(grantedPermissions(app.manifest)).toContain('android.permission.INTERNET');
  expect(app.xcodeProject).toContain('app.sailloft.dev');
}, 120_000);
