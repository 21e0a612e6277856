export type RecordingsServices = object;
