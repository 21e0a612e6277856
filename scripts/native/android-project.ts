import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { AndroidConfig } from "expo/config-plugins";

import { listModuleDirectories, PROJECT_DIRECTORY } from "./files";

type Attributes = Record<string, string | undefined>;

/** An element as xml2js parses it: attributes under `$`, and a list for each kind of child. */
type Element = { $?: Attributes } & { [child: string]: Element[] | undefined };

const REQUIRED_PERMISSIONS = [
  ...[
    "CALL_PHONE",
    "READ_PHONE_STATE",
    "READ_PHONE_NUMBERS",
    "READ_CALL_LOG",
    "WRITE_CALL_LOG",
    "READ_CONTACTS",
    "WRITE_CONTACTS",
  ],
  ...[
    "READ_SMS",
    "SEND_SMS",
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "READ_EXTERNAL_STORAGE",
    "RECORD_AUDIO",
    "CAMERA",
  ],
  ...[
    "BLUETOOTH_CONNECT",
    "POST_NOTIFICATIONS",
    "USE_FULL_SCREEN_INTENT",
    "FOREGROUND_SERVICE_PHONE_CALL",
    "WAKE_LOCK",
    "INTERNET",
  ],
];

async function readManifest(sourceDirectory: string): Promise<Element> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(sourceDirectory, "src/main/AndroidManifest.xml"),
  );
  return manifest as unknown as Element;
}

function getAttribute(element: Element | undefined, name: string): string | undefined {
  return element?.$?.[`android:${name}`];
}

function listNames(elements: Element[] = []): (string | undefined)[] {
  return elements.map((element) => getAttribute(element, "name"));
}

function listComponents(manifest: Element): Element[] {
  const application = manifest.application?.[0];
  return ["activity", "service", "receiver"].flatMap((kind) => application?.[kind] ?? []);
}

function listFilters(component: Element | undefined, action: string): Element[] {
  return (component?.["intent-filter"] ?? []).filter((filter) => listNames(filter.action).includes(action));
}

/** Gradle merges the manifests, and leaves out what the app's own marks for removal. */
function listPermissions(manifests: Element[]): (string | undefined)[] {
  const elements = manifests.flatMap((manifest) => manifest["uses-permission"] ?? []);
  const removedNames = listNames(elements.filter((element) => element.$?.["tools:node"] === "remove"));
  return listNames(elements).filter((name) => !removedNames.includes(name));
}

function checkDialerRole(manifest: Element): void {
  const components = listComponents(manifest);
  const findComponent = (action: string) =>
    components.find((component) => listFilters(component, action).length > 0);

  const dialActivity = findComponent("android.intent.action.DIAL");
  const dialSchemes = listFilters(dialActivity, "android.intent.action.DIAL").map((filter) =>
    getAttribute(filter.data?.[0], "scheme"),
  );
  assert.deepEqual(dialSchemes, [undefined, "tel"], "DIAL needs one filter without data and one for tel:");
  assert.equal(getAttribute(dialActivity, "exported"), "true");

  const inCallService = findComponent("android.telecom.InCallService");
  assert.equal(getAttribute(inCallService, "permission"), "android.permission.BIND_INCALL_SERVICE");
  assert.equal(getAttribute(inCallService, "exported"), "true");
  assert.deepEqual(listNames(inCallService?.["meta-data"]), ["android.telecom.IN_CALL_SERVICE_UI"]);

  const screeningService = findComponent("android.telecom.CallScreeningService");
  assert.equal(getAttribute(screeningService, "permission"), "android.permission.BIND_SCREENING_SERVICE");
  assert.equal(getAttribute(screeningService, "exported"), "true");

  const callActivity = components.find((component) => getAttribute(component, "name") === ".CallActivity");
  assert.equal(getAttribute(callActivity, "showWhenLocked"), "true");
  const rootName = readFileSync(
    path.join(
      PROJECT_DIRECTORY,
      "modules/telecom/android/src/main/java/app/ringwell/telecom/CallActivity.kt",
    ),
    "utf8",
  ).match(/getMainComponentName\(\).*"(\w+)"/)?.[1];
  assert(
    readFileSync(path.join(PROJECT_DIRECTORY, "index.ts"), "utf8").includes(`"${rootName}"`),
    `index.ts does not register the root "${rootName}"`,
  );
}

function checkExposure(component: Element): void {
  const name = getAttribute(component, "name");
  const exportedValue = getAttribute(component, "exported");
  assert(exportedValue, `${name} does not declare android:exported`);
  assert(
    exportedValue === "false" || getAttribute(component, "showWhenLocked") !== "true",
    `${name} is exported and shows over the lock screen`,
  );
}

/** Android looks these classes up by name, so a wrong one fails only on a phone. */
function checkClassesExist(androidDirectory: string, manifest: Element): void {
  const namespace = readFileSync(path.join(androidDirectory, "build.gradle"), "utf8").match(
    /namespace ['"](.+)['"]/,
  )?.[1];
  const moduleConfig = JSON.parse(
    readFileSync(path.join(androidDirectory, "../expo-module.config.json"), "utf8"),
  );
  for (const name of [...listNames(listComponents(manifest)), ...moduleConfig.android.modules]) {
    const className = name.startsWith(".") ? namespace + name : name;
    const sourcePath = path.join(androidDirectory, "src/main/java", `${className.replaceAll(".", "/")}.kt`);
    assert(existsSync(sourcePath), `${className} is declared, but ${sourcePath} does not exist`);
  }
}

async function readModuleManifests(): Promise<Map<string, Element>> {
  const manifests = new Map<string, Element>();
  for (const directory of listModuleDirectories().map((moduleDirectory) =>
    path.join(moduleDirectory, "android"),
  )) {
    if (!existsSync(directory)) continue;
    const hasManifest = existsSync(path.join(directory, "src/main/AndroidManifest.xml"));
    manifests.set(directory, hasManifest ? await readManifest(directory) : {});
  }
  return manifests;
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const appManifest = await readManifest(path.join(projectDirectory, "android/app"));
  const moduleManifests = await readModuleManifests();
  const manifests = [appManifest, ...moduleManifests.values()];

  const permissions = listPermissions(manifests);
  const missingPermissions = REQUIRED_PERMISSIONS.filter(
    (name) => !permissions.includes(`android.permission.${name}`),
  );
  assert.deepEqual(missingPermissions, [], `The manifests lack ${missingPermissions.join(", ")}`);
  assert.equal(getAttribute(appManifest.application?.[0], "allowBackup"), "false");
  assert(
    getAttribute(appManifest.application?.[0], "dataExtractionRules"),
    "The app has no dataExtractionRules",
  );
  assert.match(
    readFileSync(path.join(projectDirectory, "android/gradle.properties"), "utf8"),
    /^android\.minSdkVersion=29$/m,
  );

  manifests.flatMap(listComponents).forEach(checkExposure);
  moduleManifests.forEach((manifest, directory) => checkClassesExist(directory, manifest));
  checkDialerRole(await readManifest(path.join(PROJECT_DIRECTORY, "modules/telecom/android")));
}

export async function checkSmsHistoryIsRemoved(projectDirectory: string): Promise<void> {
  const appManifest = await readManifest(path.join(projectDirectory, "android/app"));
  const permissions = listPermissions([appManifest, ...(await readModuleManifests()).values()]);
  assert.deepEqual(
    permissions.filter((name) => name?.endsWith("_SMS")),
    ["android.permission.SEND_SMS"],
  );
}
