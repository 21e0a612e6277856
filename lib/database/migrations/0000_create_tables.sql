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
--> statement-breakpoint
CREATE INDEX `call_log_entries_started_at` ON `call_log_entries` (`started_at`,`id`);--> statement-breakpoint
CREATE INDEX `call_log_entries_number` ON `call_log_entries` (`number`,`started_at`);--> statement-breakpoint
CREATE INDEX `call_log_entries_system_key` ON `call_log_entries` (`system_key`);--> statement-breakpoint
CREATE TABLE `outbox_rows` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`idempotency_key` text NOT NULL,
	`user_id` text,
	`number` text NOT NULL,
	`request` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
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
--> statement-breakpoint
CREATE INDEX `recordings_created_at` ON `recordings` (`created_at`);--> statement-breakpoint
CREATE TABLE `own_reports` (
	`number` text PRIMARY KEY NOT NULL,
	`user_id` text,
	`category` text NOT NULL,
	`note` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `list_entries` (
	`list` text NOT NULL,
	`number` text NOT NULL,
	`added_at` integer NOT NULL,
	PRIMARY KEY(`list`, `number`)
);
--> statement-breakpoint
CREATE TABLE `transcript_search_texts` (
	`recording_id` text PRIMARY KEY NOT NULL,
	`text` text NOT NULL,
	FOREIGN KEY (`recording_id`) REFERENCES `recordings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `transcripts` (
	`recording_id` text PRIMARY KEY NOT NULL,
	`segments` text NOT NULL,
	FOREIGN KEY (`recording_id`) REFERENCES `recordings`(`id`) ON UPDATE no action ON DELETE cascade
);
