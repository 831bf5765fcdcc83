import assert from 'node:assert/strict';
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { after, describe, it } from 'node:test';

import plist from 'plist';

import { findAutolinkedModule, generateNativeProjects } from './prebuild.mjs';

const APP_GROUPS = 'com.apple.security.application-groups';

const projectDirectory = generateNativeProjects();
after(() => rmSync(projectDirectory, { recursive: true }));

function readProjectFile(filePath) {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

describe('the iOS project', () => {
  const infoPlist = plist.parse(readProjectFile('ios/Staffroom/Info.plist'));
  const xcodeProject = readProjectFile('ios/Staffroom.xcodeproj/project.pbxproj');

  it('links the device key module', () => {
    const { modules } = findAutolinkedModule(projectDirectory, 'apple', 'device-keys');

    assert.equal(modules[0].class, 'DeviceKeysModule');
  });

  it('embeds the notification service extension', () => {
    assert.match(xcodeProject, /StaffroomNotificationService\.appex in Embed Foundation Ext/);
  });

  it('builds the app and the extension for iOS 16.4', () => {
    const versions = xcodeProject.match(/(?<=IPHONEOS_DEPLOYMENT_TARGET = )[\d.]+/g);

    assert.deepEqual(new Set(versions), new Set(['16.4']));
  });

  for (const entitlementsPath of [
    'ios/Staffroom/Staffroom.entitlements',
    'ios/.targets/StaffroomNotificationService/generated.entitlements',
  ]) {
    it(`has the app group of the bundle ID in ${entitlementsPath}`, () => {
      const { bundleIdentifier } = JSON.parse(readProjectFile('app.json')).expo.ios;
      const entitlements = plist.parse(readProjectFile(entitlementsPath));

      assert.deepEqual(entitlements[APP_GROUPS], [`group.${bundleIdentifier}`]);
    });
  }

  it('has an extension that queries the keychain as SecureStore writes it', () => {
    const writer = readProjectFile('node_modules/expo-secure-store/ios/SecureStoreModule.swift');
    const reader = readProjectFile('targets/notification-service/SharedKeychain.swift');

    assert.match(writer, /options\.keychainService \?\? "app"/);
    assert.match(writer, /":\\\(requireAuthentication \? "auth" : "no-auth"\)"/);
    assert.match(writer, /kSecAttrAccount as String: encodedKey/);
    assert.match(reader, /kSecAttrService: "app:no-auth"/);
  });

  for (const permission of ['Camera', 'FaceID', 'LocalNetwork', 'PhotoLibrary']) {
    it(`explains the ${permission} permission`, () => {
      assert.match(infoPlist[`NS${permission}UsageDescription`], /^Staffroom /);
    });
  }

  it('does not declare the microphone permission', () => {
    assert.equal(infoPlist.NSMicrophoneUsageDescription, undefined);
  });

  it('declares the background modes for tasks and pushes', () => {
    const expectedModes = ['fetch', 'processing', 'remote-notification'];

    assert.deepEqual(infoPlist.UIBackgroundModes.toSorted(), expectedModes);
  });

  it('allows cleartext traffic only on the local network', () => {
    assert.deepEqual(infoPlist.NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});

describe('the Android project', () => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');

  /** Reads the XML resource that the manifest's `attribute` refers to. */
  function readReferencedResource(attribute, sourceSet = 'main') {
    const [, name] = manifest.match(new RegExp(`android:${attribute}="@xml/(\\w+)"`));
    return readProjectFile(`android/app/src/${sourceSet}/res/xml/${name}.xml`);
  }

  it('links the device key module', () => {
    const { projects } = findAutolinkedModule(projectDirectory, 'android', 'device-keys');

    assert.equal(projects[0].modules[0].classifier, 'expo.modules.devicekeys.DeviceKeysModule');
  });

  for (const permission of ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']) {
    it(`removes the ${permission} permission`, () => {
      assert.match(manifest, new RegExp(`${permission}" tools:node="remove"`));
    });
  }

  it('disables backups', () => {
    assert.match(manifest, /android:allowBackup="false"/);
  });

  for (const section of ['cloud-backup', 'device-transfer']) {
    it(`excludes the app's storage from ${section}`, () => {
      const [, rules] = readReferencedResource('dataExtractionRules').split(section);

      const domains = rules.match(/(?<=<exclude domain=")\w+/g);
      assert.deepEqual(domains, ['root', 'file', 'database', 'sharedpref', 'external']);
    });
  }

  it('trusts user-installed certificate authorities', () => {
    assert.match(readReferencedResource('networkSecurityConfig'), /<certificates src="user"/);
  });

  it('refuses cleartext traffic in release builds', () => {
    const networkConfig = readReferencedResource('networkSecurityConfig');

    assert.match(networkConfig, /cleartextTrafficPermitted="false"/);
  });

  for (const sourceSet of ['debug', 'debugOptimized']) {
    it(`allows cleartext traffic in ${sourceSet} builds`, () => {
      const networkConfig = readReferencedResource('networkSecurityConfig', sourceSet);

      assert.match(networkConfig, /cleartextTrafficPermitted="true"/);
    });
  }
});
