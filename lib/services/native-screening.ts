import type { CallScreening } from "@/lib/calls/call";

/** How a call was screened, possibly while JavaScript was not running. */
export interface ScreeningRecord {
  dialString: string;
  startedAt: number;
  screening: CallScreening;
}

/** The screening that the platform starts without JavaScript. */
export interface NativeScreening {
  /** Atomically replaces the rules file, which cloud backup does not copy. */
  writeRules(text: string): Promise<void>;
  getRecords(): Promise<ScreeningRecord[]>;
  deleteRecordsBefore(time: number): Promise<void>;
}
