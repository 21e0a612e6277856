CREATE TYPE "public"."user_role" AS ENUM('user', 'moderator');--> statement-breakpoint
CREATE TYPE "public"."media_content_type" AS ENUM('image/jpeg', 'audio/wav', 'audio/mp4');--> statement-breakpoint
CREATE TYPE "public"."case_kind" AS ENUM('dispute', 'edit', 'review');--> statement-breakpoint
CREATE TYPE "public"."case_status" AS ENUM('pending', 'approved', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."decision_kind" AS ENUM('dispute', 'edit', 'review', 'verification');--> statement-breakpoint
CREATE TYPE "public"."decision_outcome" AS ENUM('approve', 'reject');--> statement-breakpoint
CREATE TYPE "public"."report_status" AS ENUM('active', 'disputed', 'removed', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."spam_category" AS ENUM('scam', 'ads', 'loan', 'survey', 'other');--> statement-breakpoint
CREATE TYPE "public"."button_style" AS ENUM('round', 'square');--> statement-breakpoint
CREATE TYPE "public"."transcription_status" AS ENUM('queued', 'done', 'failed');--> statement-breakpoint
CREATE TYPE "public"."video_call_status" AS ENUM('calling', 'ringing', 'active', 'missed');--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"recipient_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"role" "user_role" DEFAULT 'user' NOT NULL,
	"subscriber_verified_at" timestamp (3) with time zone,
	"number_held_since" timestamp (3) with time zone NOT NULL,
	"last_active_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_auth_subject_unique" UNIQUE("auth_subject")
);
--> statement-breakpoint
CREATE TABLE "business_words" (
	"word" text PRIMARY KEY NOT NULL,
	"deletions" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "businesses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"search_name" text COLLATE ucs_basic NOT NULL,
	"t9_name" text COLLATE ucs_basic NOT NULL,
	"number" text NOT NULL,
	"category" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"verified" boolean DEFAULT false NOT NULL,
	"source_key" text,
	"edited_fields" text[] DEFAULT '{}' NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "businesses_source_key_unique" UNIQUE("source_key")
);
--> statement-breakpoint
CREATE TABLE "worker_heartbeats" (
	"pool_id" text PRIMARY KEY NOT NULL,
	"recorded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid,
	"content_type" "media_content_type" NOT NULL,
	"size_bytes" integer NOT NULL,
	"duration_ms" integer,
	"channel_count" integer,
	"width" integer,
	"height" integer,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "directory_edits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"case_id" uuid NOT NULL,
	"business_id" uuid,
	"author_id" uuid NOT NULL,
	"proposed" jsonb NOT NULL,
	"previous" jsonb,
	"status" "case_status" DEFAULT 'pending' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "disputes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"case_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"note" text,
	"idempotency_keys" uuid[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moderation_cases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "case_kind" NOT NULL,
	"subject" text NOT NULL,
	"business_id" uuid,
	"previous_values" jsonb,
	"imported_fields" text[] DEFAULT '{}' NOT NULL,
	"status" "case_status" DEFAULT 'pending' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moderation_decisions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"case_id" uuid,
	"moderator_id" uuid,
	"kind" "decision_kind" NOT NULL,
	"decision" "decision_outcome" NOT NULL,
	"subject" text NOT NULL,
	"note" text,
	"before" jsonb,
	"after" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "complaints" (
	"number" text NOT NULL,
	"series" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"category" "spam_category" NOT NULL,
	"count" integer NOT NULL,
	"status" "report_status" DEFAULT 'active' NOT NULL,
	CONSTRAINT "complaints_number_series_created_at_category_pk" PRIMARY KEY("number","series","created_at","category")
);
--> statement-breakpoint
CREATE TABLE "number_reputations" (
	"number" text PRIMARY KEY NOT NULL,
	"report_count" integer NOT NULL,
	"recent_reporter_count" integer NOT NULL,
	"scam_count" integer NOT NULL,
	"ads_count" integer NOT NULL,
	"loan_count" integer NOT NULL,
	"survey_count" integer NOT NULL,
	"other_count" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "report_submissions" (
	"submitter_hash" text NOT NULL,
	"idempotency_key" uuid NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "report_submissions_submitter_hash_idempotency_key_pk" PRIMARY KEY("submitter_hash","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "spam_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid,
	"reporter_hash" text NOT NULL,
	"number" text NOT NULL,
	"category" "spam_category" NOT NULL,
	"note" text,
	"status" "report_status" DEFAULT 'active' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "spam_reports_reporter_hash_unique" UNIQUE("reporter_hash")
);
--> statement-breakpoint
CREATE TABLE "themes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"media_id" uuid NOT NULL,
	"text_color" text NOT NULL,
	"button_style" "button_style" NOT NULL,
	"scrim_opacity" double precision NOT NULL,
	"ringing_scrim_opacity" double precision NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "today_feeds" (
	"url" text PRIMARY KEY NOT NULL,
	"content" jsonb NOT NULL,
	"fetched_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transcriptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"media_id" uuid,
	"status" "transcription_status" DEFAULT 'queued' NOT NULL,
	"segments" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "transcriptions_media_id_unique" UNIQUE("media_id")
);
--> statement-breakpoint
CREATE TABLE "video_calls" (
	"id" uuid PRIMARY KEY NOT NULL,
	"caller_id" uuid NOT NULL,
	"callee_id" uuid NOT NULL,
	"status" "video_call_status" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "voice_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sender_id" uuid NOT NULL,
	"recipient_number" text NOT NULL,
	"media_id" uuid NOT NULL,
	"duration_sec" integer NOT NULL,
	"heard_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "voice_messages_media_id_unique" UNIQUE("media_id")
);
--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "directory_edits" ADD CONSTRAINT "directory_edits_case_id_moderation_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."moderation_cases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "directory_edits" ADD CONSTRAINT "directory_edits_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "directory_edits" ADD CONSTRAINT "directory_edits_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_case_id_moderation_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."moderation_cases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_cases" ADD CONSTRAINT "moderation_cases_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_decisions" ADD CONSTRAINT "moderation_decisions_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spam_reports" ADD CONSTRAINT "spam_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "themes" ADD CONSTRAINT "themes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "themes" ADD CONSTRAINT "themes_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transcriptions" ADD CONSTRAINT "transcriptions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transcriptions" ADD CONSTRAINT "transcriptions_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "video_calls" ADD CONSTRAINT "video_calls_caller_id_users_id_fk" FOREIGN KEY ("caller_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "video_calls" ADD CONSTRAINT "video_calls_callee_id_users_id_fk" FOREIGN KEY ("callee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voice_messages" ADD CONSTRAINT "voice_messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voice_messages" ADD CONSTRAINT "voice_messages_recipient_number_users_auth_subject_fk" FOREIGN KEY ("recipient_number") REFERENCES "public"."users"("auth_subject") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voice_messages" ADD CONSTRAINT "voice_messages_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "business_words_deletions_index" ON "business_words" USING gin ("deletions");--> statement-breakpoint
CREATE INDEX "businesses_number_index" ON "businesses" USING btree ("number" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "businesses_category_index" ON "businesses" USING btree ("category");--> statement-breakpoint
CREATE INDEX "businesses_name_index" ON "businesses" USING btree ("search_name","id","category","number");--> statement-breakpoint
CREATE INDEX "businesses_name_trigram_index" ON "businesses" USING gin ("search_name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "businesses_t9_name_index" ON "businesses" USING btree ("t9_name","id","category","number");--> statement-breakpoint
CREATE INDEX "businesses_t9_name_trigram_index" ON "businesses" USING gin ("t9_name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "businesses_number_trigram_index" ON "businesses" USING gin ("number" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "businesses_position_index" ON "businesses" USING gist (cube(array[cosd(lat) * cosd(lon), cosd(lat) * sind(lon), sind(lat)]));--> statement-breakpoint
CREATE INDEX "media_owner_id_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "directory_edits_case_index" ON "directory_edits" USING btree ("case_id");--> statement-breakpoint
CREATE INDEX "directory_edits_business_index" ON "directory_edits" USING btree ("business_id");--> statement-breakpoint
CREATE INDEX "directory_edits_author_index" ON "directory_edits" USING btree ("author_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "disputes_case_index" ON "disputes" USING btree ("case_id","author_id");--> statement-breakpoint
CREATE INDEX "disputes_author_index" ON "disputes" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "moderation_cases_subject_index" ON "moderation_cases" USING btree ("subject");--> statement-breakpoint
CREATE INDEX "moderation_cases_business_index" ON "moderation_cases" USING btree ("business_id");--> statement-breakpoint
CREATE INDEX "moderation_cases_queue_index" ON "moderation_cases" USING btree ("created_at","id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "moderation_decisions_time_index" ON "moderation_decisions" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "moderation_decisions_moderator_index" ON "moderation_decisions" USING btree ("moderator_id");--> statement-breakpoint
CREATE INDEX "number_reputations_top_index" ON "number_reputations" USING btree ("report_count" desc,"number");--> statement-breakpoint
CREATE INDEX "number_reputations_expiry_index" ON "number_reputations" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "spam_reports_reporter_index" ON "spam_reports" USING btree ("reporter_id","number");--> statement-breakpoint
CREATE INDEX "spam_reports_number_index" ON "spam_reports" USING btree ("number","created_at","status","category");--> statement-breakpoint
CREATE INDEX "themes_owner_id_index" ON "themes" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "themes_media_id_index" ON "themes" USING btree ("media_id");--> statement-breakpoint
CREATE INDEX "transcriptions_owner_id_index" ON "transcriptions" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "video_calls_caller_id_index" ON "video_calls" USING btree ("caller_id");--> statement-breakpoint
CREATE INDEX "video_calls_callee_id_index" ON "video_calls" USING btree ("callee_id");--> statement-breakpoint
CREATE INDEX "voice_messages_inbox_index" ON "voice_messages" USING btree ("recipient_number","created_at","id");--> statement-breakpoint
CREATE INDEX "voice_messages_sender_id_index" ON "voice_messages" USING btree ("sender_id");