-- A phone's database as release 1.0.0 stores it. Never edit this file; add one for each release that changes the schema.
CREATE TABLE `call_log_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`transport` text NOT NULL,
	`dial_string` text NOT NULL,
	`number` text,
	`presentation` text NOT NULL,
	`direction` text NOT NULL,
	`started_at` integer NOT NULL,
	`duration_sec` integer NOT NULL,
	`contact_id` text,
	`sim_id` text,
	`recording_id` text,
	`screening_action` text,
	`screening_reason` text,
	`spam_score` integer,
	`spam_category` text,
	`report_count` integer,
	`business` text,
	`system_key` text,
	`deleted_at` integer
);

CREATE INDEX `call_log_entries_started_at` ON `call_log_entries` (`started_at`,`id`);
CREATE INDEX `call_log_entries_number` ON `call_log_entries` (`number`,`started_at`);
CREATE INDEX `call_log_entries_system_key` ON `call_log_entries` (`system_key`);
CREATE TABLE `outbox_rows` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`idempotency_key` text NOT NULL,
	`user_id` text,
	`number` text NOT NULL,
	`request` text NOT NULL,
	`created_at` integer NOT NULL
);

CREATE TABLE `recordings` (
	`id` text PRIMARY KEY NOT NULL,
	`call_log_id` text NOT NULL,
	`dial_string` text NOT NULL,
	`number` text,
	`presentation` text NOT NULL,
	`direction` text NOT NULL,
	`file_path` text NOT NULL,
	`is_capturing` integer DEFAULT true NOT NULL,
	`duration_sec` integer DEFAULT 0 NOT NULL,
	`size_bytes` integer DEFAULT 0 NOT NULL,
	`interruption` text,
	`auto` integer NOT NULL,
	`transcript_status` text DEFAULT 'none' NOT NULL,
	`transcript_requester_id` text,
	`transcription_id` text,
	`transcript_retry_count` integer DEFAULT 0 NOT NULL,
	`transcript_failure` text,
	`created_at` integer NOT NULL
);

CREATE INDEX `recordings_created_at` ON `recordings` (`created_at`);
CREATE TABLE `own_reports` (
	`number` text PRIMARY KEY NOT NULL,
	`user_id` text,
	`category` text NOT NULL,
	`note` text NOT NULL,
	`created_at` integer NOT NULL
);

CREATE TABLE `list_entries` (
	`list` text NOT NULL,
	`number` text NOT NULL,
	`added_at` integer NOT NULL,
	PRIMARY KEY(`list`, `number`)
);

CREATE TABLE `transcript_search_texts` (
	`recording_id` text PRIMARY KEY NOT NULL,
	`text` text NOT NULL,
	FOREIGN KEY (`recording_id`) REFERENCES `recordings`(`id`) ON UPDATE no action ON DELETE cascade
);

CREATE TABLE `transcripts` (
	`recording_id` text PRIMARY KEY NOT NULL,
	`segments` text NOT NULL,
	FOREIGN KEY (`recording_id`) REFERENCES `recordings`(`id`) ON UPDATE no action ON DELETE cascade
);


PRAGMA user_version = 1;
INSERT INTO call_log_entries (id, transport, dial_string, number, presentation, direction, started_at, duration_sec, recording_id, spam_score, spam_category, report_count)
VALUES ('call-1', 'sip', '2025550173', '+12025550173', 'allowed', 'in', 1799600000000, 42, 'recording-1', 86, 'scam', 13);
INSERT INTO list_entries (list, number, added_at) VALUES ('blockedNumbers', '+13125550118', 1799600000000);
INSERT INTO own_reports (number, category, note, created_at) VALUES ('+12025550173', 'scam', 'Asked for a PIN', 1799600000000);
INSERT INTO outbox_rows (idempotency_key, number, request, created_at)
VALUES ('0b9c1f0e-6d55-4c0b-9d57-3f1b6c1a2e01', '+12025550173', '{"kind":"report","category":"scam","note":"Asked for a PIN"}', 1799600000000);
INSERT INTO recordings (id, call_log_id, dial_string, number, presentation, direction, file_path, is_capturing, duration_sec, size_bytes, auto, transcript_status, created_at)
VALUES ('recording-1', 'call-1', '2025550173', '+12025550173', 'allowed', 'in', 'recording-1.wav', 0, 42, 2688044, 0, 'done', 1799600000000);
