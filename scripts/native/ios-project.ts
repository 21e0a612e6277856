import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import plist from "@expo/plist";
import { IOSConfig } from "expo/config-plugins";

const APP_NAME = "Ringwell";
const EXTENSION_NAME = "CallDirectory";
const APP_GROUPS_KEY = "com.apple.security.application-groups";
const WIFI_INFO_KEY = "com.apple.developer.networking.wifi-info";
const REQUIRED_USAGE_DESCRIPTIONS = [
  "NSCameraUsageDescription",
  "NSContactsUsageDescription",
  "NSLocalNetworkUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMicrophoneUsageDescription",
  "NSMotionUsageDescription",
  "NSPhotoLibraryUsageDescription",
  "NSSpeechRecognitionUsageDescription",
];

type Reference = { value: string };

const { getBuildConfigurationsForListId, getPbxproj, unquote } = IOSConfig.XcodeUtils;

function readPlist(projectDirectory: string, relativePath: string) {
  return plist.parse(readFileSync(path.join(projectDirectory, "ios", relativePath), "utf8"));
}

function checkAppPlist(projectDirectory: string): void {
  const info = readPlist(projectDirectory, `${APP_NAME}/Info.plist`);
  // A library's default text starts with "Allow $(PRODUCT_NAME)", and gives no reason.
  const keysWithDefaultText = REQUIRED_USAGE_DESCRIPTIONS.filter((key) => !info[key]?.includes(APP_NAME));
  assert.deepEqual(
    keysWithDefaultText,
    [],
    `Info.plist has no text of the app's own for ${keysWithDefaultText.join(", ")}`,
  );
  for (const mode of ["audio", "processing", "voip"]) {
    assert(info.UIBackgroundModes.includes(mode), `UIBackgroundModes lacks ${mode}`);
  }
  assert(
    info.BGTaskSchedulerPermittedIdentifiers?.length === 1,
    "Info.plist must permit one background task",
  );
  assert(info.LSApplicationQueriesSchemes.includes("tel"), "LSApplicationQueriesSchemes lacks tel");
}

function checkWifiEntitlement(projectDirectory: string): void {
  const entitlements = readPlist(projectDirectory, `${APP_NAME}/${APP_NAME}.entitlements`);
  assert(entitlements[WIFI_INFO_KEY] === true, `The app's entitlements lack ${WIFI_INFO_KEY}`);
}

function checkAppGroup(projectDirectory: string): void {
  const appInfo = readPlist(projectDirectory, `${APP_NAME}/Info.plist`);
  const extensionInfo = readPlist(projectDirectory, `${EXTENSION_NAME}/${EXTENSION_NAME}-Info.plist`);
  assert.equal(extensionInfo.NSExtension.NSExtensionPointIdentifier, "com.apple.callkit.call-directory");
  assert.equal(extensionInfo.RingwellAppGroup, appInfo.RingwellAppGroup);
  assert.equal(extensionInfo.CFBundleShortVersionString, appInfo.CFBundleShortVersionString);
  assert.equal(extensionInfo.CFBundleVersion, appInfo.CFBundleVersion);
  for (const name of [APP_NAME, EXTENSION_NAME]) {
    assert.deepEqual(readPlist(projectDirectory, `${name}/${name}.entitlements`)[APP_GROUPS_KEY], [
      appInfo.RingwellAppGroup,
    ]);
  }
}

function checkExtensionTarget(projectDirectory: string): void {
  const project = getPbxproj(projectDirectory);
  const objects = project.hash.project.objects;
  const targets = IOSConfig.Target.getNativeTargets(project);
  assert.deepEqual(
    targets.map(([, target]) => unquote(target.name)),
    [APP_NAME, EXTENSION_NAME],
  );
  const [[, app], [extensionId, extension]] = targets as [(typeof targets)[0], (typeof targets)[0]];

  function listPhaseFiles(target: typeof app, phaseType: string): string[] {
    const files = target.buildPhases.flatMap(
      ({ value }: Reference) => objects[phaseType][value]?.files ?? [],
    );
    return files.map(({ value }: Reference) => objects.PBXBuildFile[value].fileRef_comment);
  }

  assert.equal(unquote(extension.productType), "com.apple.product-type.app-extension");
  assert.deepEqual(
    app.dependencies.map(({ value }: Reference) => objects.PBXTargetDependency[value].target),
    [extensionId],
  );
  assert.deepEqual(listPhaseFiles(app, "PBXCopyFilesBuildPhase"), [`${EXTENSION_NAME}.appex`]);
  const sourceFiles = listPhaseFiles(extension, "PBXSourcesBuildPhase");
  assert.deepEqual(sourceFiles, ["CallDirectoryHandler.swift", "EntriesFile.swift"]);

  const appSettings = getBuildConfigurationsForListId(project, app.buildConfigurationList)[0]?.[1]
    .buildSettings;
  for (const [, { buildSettings }] of getBuildConfigurationsForListId(
    project,
    extension.buildConfigurationList,
  )) {
    const appIdentifier = unquote(appSettings?.PRODUCT_BUNDLE_IDENTIFIER ?? "");
    assert.equal(
      unquote(buildSettings.PRODUCT_BUNDLE_IDENTIFIER ?? ""),
      `${appIdentifier}.${EXTENSION_NAME}`,
    );
    assert.equal(buildSettings.IPHONEOS_DEPLOYMENT_TARGET, appSettings?.IPHONEOS_DEPLOYMENT_TARGET);
    const settingFiles = [buildSettings.INFOPLIST_FILE, buildSettings.CODE_SIGN_ENTITLEMENTS].map((file) =>
      unquote(file ?? "?"),
    );
    for (const file of [...settingFiles, ...sourceFiles.map((name) => `${EXTENSION_NAME}/${name}`)]) {
      assert(
        file.startsWith(EXTENSION_NAME) && existsSync(path.join(projectDirectory, "ios", file)),
        `The extension lacks ${file}`,
      );
    }
  }
}

export function checkIosProject(projectDirectory: string): void {
  checkAppGroup(projectDirectory);
  checkExtensionTarget(projectDirectory);
  checkAppPlist(projectDirectory);
  checkWifiEntitlement(projectDirectory);
}
