CREATE TABLE `badge_awards` (
	`badge_code` text PRIMARY KEY NOT NULL,
	`earned_at` integer NOT NULL,
	`session_id` text,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `entitlement` (
	`product` text NOT NULL,
	`active` integer NOT NULL,
	`expires_at` integer,
	`last_checked_at` integer NOT NULL,
	`original_transaction_id` text
);
--> statement-breakpoint
CREATE TABLE `health_removals` (
	`session_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`type` text NOT NULL,
	`kind` text NOT NULL,
	`status` text NOT NULL,
	`passed` integer NOT NULL,
	`total_reps` integer NOT NULL,
	`best_set_reps` integer NOT NULL,
	`plan_column` integer NOT NULL,
	`week` integer NOT NULL,
	`day` integer NOT NULL,
	`scale_percent` integer NOT NULL,
	`position_id` text NOT NULL,
	`local_date` text NOT NULL,
	`week_index` integer NOT NULL,
	`started_at` integer NOT NULL,
	`ended_at` integer,
	`last_activity_at` integer NOT NULL,
	`active_ms` integer NOT NULL,
	`current_set_index` integer NOT NULL,
	`rest_started_at` integer,
	`rest_ends_at` integer,
	`health_sync_state` text NOT NULL,
	`health_sample_id` text,
	`health_version` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_id_unique` ON `sessions` (`id`);--> statement-breakpoint
CREATE INDEX `sessions_by_date` ON `sessions` (`local_date`,`started_at`,`sequence`,`type`,`status`,`total_reps`,`best_set_reps`);--> statement-breakpoint
CREATE INDEX `sessions_by_reps` ON `sessions` (`best_set_reps`,`total_reps`);--> statement-breakpoint
CREATE INDEX `sessions_by_week` ON `sessions` (`week_index`) WHERE type = 'plan' and status = 'completed';--> statement-breakpoint
CREATE INDEX `sessions_failed` ON `sessions` (`position_id`) WHERE type = 'plan' and status = 'completed' and passed = 0;--> statement-breakpoint
CREATE INDEX `sessions_passed_days` ON `sessions` (`plan_column`,`week`,`day`) WHERE kind = 'day' and passed = 1;--> statement-breakpoint
CREATE INDEX `sessions_health_pending` ON `sessions` (`health_sync_state`) WHERE health_sync_state = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_in_progress` ON `sessions` (`status`) WHERE status = 'inProgress';--> statement-breakpoint
CREATE TABLE `set_records` (
	`id` text NOT NULL,
	`session_id` text NOT NULL,
	`set_index` integer NOT NULL,
	`target_reps` integer NOT NULL,
	`actual_reps` integer NOT NULL,
	`count_mode` text NOT NULL,
	`rest_taken_seconds` integer NOT NULL,
	PRIMARY KEY(`session_id`, `set_index`),
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "set_records_rep_range" CHECK(actual_reps between 0 and 300)
);
--> statement-breakpoint
CREATE TABLE `user_profile` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`free_workouts_used` integer NOT NULL,
	`health_sync_enabled` integer NOT NULL,
	`initial_test_reps` integer,
	`plan_column` integer NOT NULL,
	`current_week` integer NOT NULL,
	`current_day` integer NOT NULL,
	`scale_percent` integer NOT NULL,
	`phase` text NOT NULL,
	`position_id` text NOT NULL,
	`lock_ends_at` integer,
	`answered_offer_keys` text NOT NULL,
	`rest_seconds` integer NOT NULL,
	`default_count_mode` text NOT NULL,
	`sound_enabled` integer NOT NULL,
	`voice_enabled` integer NOT NULL,
	`theme` text NOT NULL,
	`reminders_enabled` integer NOT NULL,
	`reminder_weekdays` text NOT NULL,
	`reminder_minute_of_day` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `widget_snapshot` (
	`streak_weeks` integer NOT NULL,
	`today_done` integer NOT NULL,
	`week_reps` integer NOT NULL,
	`week_session_count` integer NOT NULL,
	`lock_ends_at` integer,
	`updated_at` integer NOT NULL
);
