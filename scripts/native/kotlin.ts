import { execFileSync } from "node:child_process";
import path from "node:path";

import { listFiles, PROJECT_DIRECTORY, withTemporaryDirectory } from "./files";

/** The Kotlin version of React Native's Gradle build. */
const LANGUAGE_VERSION = "2.1";
const KOTLIN_LIBRARIES = ["kotlin-stdlib", "kotlin-test", "kotlin-test-junit"];
/** From Debian's junit4, libgoogle-gson-java and libphonenumber8-java. */
const JAVA_LIBRARIES = ["junit4", "hamcrest", "gson", "libphonenumber"];

function getKotlinHome(): string {
  const { KOTLIN_HOME, CONDA_PREFIX } = process.env;
  if (KOTLIN_HOME) return KOTLIN_HOME;
  if (CONDA_PREFIX) return path.join(CONDA_PREFIX, "libexec/kotlin");
  throw new Error("Set KOTLIN_HOME, or CONDA_PREFIX to an environment that has conda-forge's kotlin");
}

function getClasspath(...directories: string[]): string {
  const javaLibraryDirectory = process.env.JAVA_LIBRARY_DIRECTORY ?? "/usr/share/java";
  return [
    ...directories,
    ...KOTLIN_LIBRARIES.map((name) => path.join(getKotlinHome(), "lib", `${name}.jar`)),
    ...JAVA_LIBRARIES.map((name) => path.join(javaLibraryDirectory, `${name}.jar`)),
  ].join(path.delimiter);
}

/** The files of the module's `core` packages, which import nothing from Android. */
export function listPlainKotlinFiles(moduleDirectory: string): string[] {
  return listFiles(path.join(moduleDirectory, "android/src/main"), ".kt").filter(
    (file) => path.basename(path.dirname(file)) === "core",
  );
}

export function compileKotlin(sourceFiles: string[], outputDirectory: string): void {
  const options = ["-language-version", LANGUAGE_VERSION, "-cp", getClasspath(), "-d", outputDirectory];
  execFileSync("kotlinc", [...options, ...sourceFiles], { stdio: "inherit" });
}

/** The arguments of `java` that run `mainClass` from `classDirectory`. */
export function getJavaArguments(classDirectory: string, mainClass: string): string[] {
  return ["-cp", getClasspath(classDirectory), mainClass];
}

export function lintKotlin(moduleDirectories: string[]): void {
  const files = moduleDirectories.flatMap((directory) => [
    ...listFiles(path.join(directory, "android/src"), ".kt"),
    ...listFiles(path.join(directory, "benchmark"), ".kt"),
  ]);
  // Without arguments, ktlint would search the whole project.
  if (files.length === 0) return;
  execFileSync("ktlint", ["--relative", ...files], { cwd: PROJECT_DIRECTORY, stdio: "inherit" });
}

function getTestRoot(moduleDirectory: string): string {
  return path.join(moduleDirectory, "android/src/test/java");
}

function listTestClasses(moduleDirectory: string): string[] {
  const testRoot = getTestRoot(moduleDirectory);
  return listFiles(testRoot, "Test.kt").map((file) =>
    path.relative(testRoot, file).replace(/\.kt$/, "").replaceAll(path.sep, "."),
  );
}

/** Compiles the plain Kotlin of all modules, which can depend on each other, and runs the tests of `testedModules`. */
export function testKotlin(allModules: string[], testedModules: string[]): Promise<void> {
  return withTemporaryDirectory((classDirectory) => {
    const testFiles = testedModules.flatMap((directory) => listFiles(getTestRoot(directory), ".kt"));
    compileKotlin([...allModules.flatMap(listPlainKotlinFiles), ...testFiles], classDirectory);

    for (const moduleDirectory of testedModules) {
      const testClasses = listTestClasses(moduleDirectory);
      if (testClasses.length === 0) continue;
      console.log(path.relative(PROJECT_DIRECTORY, moduleDirectory));
      // Gradle uses the same working directory, so that a test finds its fixtures under both.
      execFileSync(
        "java",
        [...getJavaArguments(classDirectory, "org.junit.runner.JUnitCore"), ...testClasses],
        {
          cwd: path.join(moduleDirectory, "android"),
          stdio: "inherit",
        },
      );
    }
  });
}
