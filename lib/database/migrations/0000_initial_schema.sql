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
	`deleted_at` integer
);
--> statement-breakpoint
CREATE INDEX `call_log_entries_started_at` ON `call_log_entries` (`started_at`,`id`);--> statement-breakpoint
CREATE INDEX `call_log_entries_number` ON `call_log_entries` (`number`,`started_at`);--> statement-breakpoint
CREATE TABLE `outbox_rows` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`idempotency_key` text NOT NULL,
	`user_id` text,
	`number` text NOT NULL,
	`request` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `own_reports` (
	`number` text PRIMARY KEY NOT NULL,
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
