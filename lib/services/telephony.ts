import type { CallTransport } from "./call-transport";

export interface Sim {
  id: string;
  label: string;
}

/** Cellular calls. */
export interface TelephonyService extends CallTransport {
  getSims(): Promise<Sim[]>;
  /** Continues a call in the `selectingSim` state. */
  selectSim(callId: string, simId: string): Promise<void>;
  /** Sends or discards the call's `postDialDigits`. */
  continuePostDial(callId: string, shouldSend: boolean): Promise<void>;
  callVoicemail(): Promise<void>;
}
