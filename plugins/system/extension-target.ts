import { IOSConfig, withXcodeProject, type ConfigPlugin, type XcodeProject } from "expo/config-plugins";

/** The minimum of Expo SDK 57. */
const DEPLOYMENT_TARGET = "16.4";

interface ExtensionTarget {
  /** The directory of this name in ios/ holds the sources, `NAME-Info.plist` and `NAME.entitlements`. */
  name: string;
  sourceFiles: string[];
}

/** Xcode reports a dependency cycle if an extension is embedded after the app's script phases. */
function moveEmbedPhase(project: XcodeProject): void {
  const phases: { comment: string }[] = project.getFirstTarget().firstTarget.buildPhases;
  const embedPhases = phases.splice(-1);
  phases.splice(phases.findIndex((phase) => phase.comment === "Resources") + 1, 0, ...embedPhases);
}

export const withExtensionTarget: ConfigPlugin<ExtensionTarget> = (config, { name, sourceFiles }) =>
  withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const targetNames = IOSConfig.Target.getNativeTargets(project).map(([, target]) =>
      IOSConfig.XcodeUtils.unquote(target.name),
    );
    if (targetNames.includes(name)) return modConfig;

    // `addTarget` makes the app depend on the extension only if these sections exist.
    project.hash.project.objects.PBXTargetDependency ??= {};
    project.hash.project.objects.PBXContainerItemProxy ??= {};
    const target = project.addTarget(
      name,
      "app_extension",
      name,
      `${modConfig.ios?.bundleIdentifier}.${name}`,
    );
    moveEmbedPhase(project);

    const group = project.addPbxGroup(sourceFiles, name, name);
    project.addToPbxGroup(group.uuid, project.getFirstProject().firstProject.mainGroup);
    project.addBuildPhase(sourceFiles, "PBXSourcesBuildPhase", "Sources", target.uuid);
    project.addBuildPhase([], "PBXFrameworksBuildPhase", "Frameworks", target.uuid);

    const configurations = IOSConfig.XcodeUtils.getBuildConfigurationsForListId(
      project,
      target.pbxNativeTarget.buildConfigurationList,
    );
    for (const [, { buildSettings }] of configurations) {
      Object.assign(buildSettings, {
        APPLICATION_EXTENSION_API_ONLY: "YES",
        CODE_SIGN_ENTITLEMENTS: `${name}/${name}.entitlements`,
        IPHONEOS_DEPLOYMENT_TARGET: DEPLOYMENT_TARGET,
        SWIFT_VERSION: "5.0",
        TARGETED_DEVICE_FAMILY: "1",
        ...(modConfig.ios?.appleTeamId && { DEVELOPMENT_TEAM: modConfig.ios.appleTeamId }),
      });
    }
    return modConfig;
  });
