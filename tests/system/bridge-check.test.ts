import { listDeclaredMembers, listNativeMembers } from "@/scripts/native/bridge";

const DECLARATION = `
type SampleEvents = { onChange(): void };
declare class SampleModule extends NativeModule<SampleEvents> {
  readonly level: number;
  readValue(): Promise<string>;
  /** @platform ios */
  setValue(value: string): void;
}
requireNativeModule<SampleModule>("Sample");`;

const ANDROID_MEMBERS = ["AsyncFunction readValue", "Event onChange", "Name Sample", "Property level"];

test("lists a declaration without the other platform's members", () => {
  expect(listDeclaredMembers(DECLARATION, "android")).toEqual(ANDROID_MEMBERS);
});

test("lists a Kotlin definition, and resolves an event's constant", () => {
  const definition = `ModuleDefinition {
    Name("Sample")
    Events(SampleEvents.CHANGE)
    Constant("level") { 1 }
    AsyncFunction<List<String>>(
      "readValue",
    ) { read() }
  }`;

  expect(listNativeMembers([definition, 'const val CHANGE = "onChange"'])).toEqual(ANDROID_MEMBERS);
});
