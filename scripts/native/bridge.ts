import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import ts from "typescript";

import { listFiles } from "./files";

type Platform = "android" | "ios";

const PLATFORM_SOURCES: Record<Platform, { directory: string; suffix: string }> = {
  android: { directory: "android/src/main", suffix: ".kt" },
  ios: { directory: "ios", suffix: ".swift" },
};

/** Lists a native definition as lines such as `AsyncFunction placeCall` and `Event onCallChange`. */
export function listNativeMembers(sources: string[]): string[] {
  const definition = sources.find((source) => source.includes("ModuleDefinition"));
  if (!definition) return [];

  function resolveString(expression: string): string {
    const constantPattern = new RegExp(`(?:val|let) ${expression.split(".").at(-1)} = "(\\w+)"`);
    return expression.match(/^"(\w+)"$/)?.[1] ?? sources.join("\n").match(constantPattern)?.[1] ?? expression;
  }

  const members = definition.matchAll(
    /\b(Name|AsyncFunction|Function|Constant|Property)(?:<.*>)?\(\s*"(\w+)"/g,
  );
  const events = definition.match(/\bEvents\(([^)]*)\)/)?.[1]?.match(/[^\s,]+/g) ?? [];
  return [
    ...[...members].map(([, kind, name]) => `${kind === "Constant" ? "Property" : kind} ${name}`),
    ...events.map((expression) => `Event ${resolveString(expression)}`),
  ].sort();
}

function isOnPlatform(member: ts.Node, platform: Platform): boolean {
  const tag = ts.getJSDocTags(member).find(({ tagName }) => tagName.text === "platform");
  return !tag || tag.comment === platform;
}

function getMemberKind(member: ts.ClassElement): string {
  if (!ts.isMethodDeclaration(member)) return "Property";
  return member.type?.getText().startsWith("Promise<") ? "AsyncFunction" : "Function";
}

function listEventMembers(file: ts.SourceFile, declaration: ts.ClassDeclaration): readonly ts.TypeElement[] {
  const argument = declaration.heritageClauses?.[0]?.types[0]?.typeArguments?.[0];
  const alias = file.statements
    .filter(ts.isTypeAliasDeclaration)
    .find(({ name }) => name.text === argument?.getText());
  const type = alias?.type ?? argument;
  return type && ts.isTypeLiteralNode(type) ? type.members : [];
}

/** Lists the `NativeModule` subclass of `source` in the form of `listNativeMembers`. */
export function listDeclaredMembers(source: string, platform: Platform): string[] {
  const file = ts.createSourceFile("index.ts", source, ts.ScriptTarget.Latest, true);
  const declaration = file.statements.find(ts.isClassDeclaration);
  if (!declaration) return [];
  const moduleName = source.match(/require(?:Optional)?NativeModule<\w+>\("(\w+)"\)/)?.[1];
  return [
    `Name ${moduleName}`,
    ...declaration.members
      .filter((member) => isOnPlatform(member, platform))
      .map((member) => `${getMemberKind(member)} ${member.name?.getText()}`),
    ...listEventMembers(file, declaration)
      .filter((member) => isOnPlatform(member, platform))
      .map((member) => `Event ${member.name?.getText()}`),
  ].sort();
}

/** Asserts that each platform's module definition has exactly the names that the module's index.ts declares. */
export function checkBridge(moduleDirectory: string): void {
  const declarationPath = path.join(moduleDirectory, "index.ts");
  const declaration = existsSync(declarationPath) ? readFileSync(declarationPath, "utf8") : "";

  for (const platform of ["android", "ios"] as const) {
    const { directory, suffix } = PLATFORM_SOURCES[platform];
    const files = listFiles(path.join(moduleDirectory, directory), suffix);
    if (files.length === 0) continue;
    const defined = listNativeMembers(files.map((file) => readFileSync(file, "utf8")));
    const declared = listDeclaredMembers(declaration, platform);
    const differences = [
      ...defined.filter((member) => !declared.includes(member)).map((member) => `${member} is not declared`),
      ...declared.filter((member) => !defined.includes(member)).map((member) => `${member} is not defined`),
    ];
    assert(differences.length === 0, `${declarationPath} differs on ${platform}: ${differences.join("; ")}`);
  }
}
