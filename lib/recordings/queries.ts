import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";
import { eq } from "drizzle-orm";

import type { PlayableAudio } from "@/lib/media/playback";
import { useRuntime } from "@/lib/runtime/context";
import { fetchTranscriptionSupport } from "@/lib/transcripts/transcription-steps";
import { readSegments, searchTranscripts } from "@/lib/transcripts/storage";

import { RECORDINGS_QUERY_KEY } from "./library";
import { recordings, type Recording } from "./tables";
import { readWaveform } from "./wav-file";

export function useRecordings() {
  const { library } = useRuntime().recordings;
  return useQuery({ queryKey: [RECORDINGS_QUERY_KEY, "all"], queryFn: () => library.readRecordings() });
}

/** `number` is the E.164 form of `dialString`, which short codes do not have. */
export function useRecordingsOfParty(number: string | null, dialString: string) {
  const { library } = useRuntime().recordings;
  return useQuery({
    queryKey: [RECORDINGS_QUERY_KEY, "party", number, dialString],
    queryFn: () =>
      library.readRecordings(number ? eq(recordings.number, number) : eq(recordings.dialString, dialString)),
  });
}

/** The data is `null` for a deleted recording. */
export function useRecording(id: string) {
  const { library } = useRuntime().recordings;
  return useQuery({
    queryKey: [RECORDINGS_QUERY_KEY, "one", id],
    queryFn: async () => (await library.readRecordings(eq(recordings.id, id)))[0] ?? null,
  });
}

export function usePlayableRecording(recording: Recording): PlayableAudio {
  const { library } = useRuntime().recordings;
  return {
    id: recording.id,
    durationSec: recording.durationSec,
    loadUri: async () => library.getFileUri(recording),
  };
}

export function useWaveform(recording: Recording, barCount: number) {
  const { services, recordings: area } = useRuntime();
  return useQuery({
    queryKey: ["waveform", recording.id, barCount],
    queryFn: () => readWaveform(services.audioFiles, area.library.getFileUri(recording), barCount),
    staleTime: Infinity,
  });
}

/** False once the recording's file is known to be missing or empty. */
export function useHasAudio(recording: Recording | null | undefined): boolean {
  const { services, recordings: area } = useRuntime();
  const { data: sizeBytes } = useQuery({
    queryKey: [RECORDINGS_QUERY_KEY, "size", recording?.id],
    queryFn: recording
      ? () => services.audioFiles.getSizeBytes(area.library.getFileUri(recording))
      : skipToken,
  });
  return sizeBytes !== 0;
}

export function useSegments(recordingId: string) {
  const { database } = useRuntime();
  return useQuery({
    queryKey: [RECORDINGS_QUERY_KEY, "segments", recordingId],
    queryFn: () => readSegments(database, recordingId),
  });
}

/** The data is the IDs of the recordings whose transcript contains `query`. */
export function useTranscriptSearch(query: string) {
  const { database } = useRuntime();
  return useQuery({
    queryKey: [RECORDINGS_QUERY_KEY, "search", query],
    queryFn: () => searchTranscripts(database, query),
    enabled: query !== "",
    placeholderData: keepPreviousData,
  });
}

/** False only once the server has said that it makes no transcripts. */
export function useAreTranscriptsAvailable(): boolean {
  const { api } = useRuntime();
  const { data } = useQuery({
    queryKey: ["transcription-support"],
    queryFn: () => fetchTranscriptionSupport(api),
  });
  return data?.isAvailable ?? true;
}
