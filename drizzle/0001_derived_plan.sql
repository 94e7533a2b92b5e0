CREATE TABLE `future_times` (
	`time` integer PRIMARY KEY NOT NULL,
	`observed_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `plan_choices` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`type` text NOT NULL,
	`created_at` integer NOT NULL,
	`details` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `plan_choices_by_type` ON `plan_choices` (`type`);--> statement-breakpoint
-- The stored plan becomes choices, as in `upgrade-backup.ts`. Each session's sequence is multiplied by 4 to make room.
CREATE TABLE `first_test` AS
SELECT sessions.sequence, sessions.id FROM sessions, user_profile
WHERE kind = 'initialTest' AND best_set_reps = initial_test_reps ORDER BY sequence DESC LIMIT 1;
--> statement-breakpoint
-- The sessions that changed the position: the first test and each pass.
CREATE TABLE `anchors` AS
SELECT sequence, id, passed, plan_column, week, day, position_id, lag(id) OVER (ORDER BY sequence) AS previous_id
FROM sessions WHERE passed = 1 OR id IN (SELECT id FROM first_test);
--> statement-breakpoint
INSERT INTO `plan_choices` (sequence, type, created_at, details)
SELECT coalesce((SELECT sequence FROM first_test), 0) * 4 + 1, 'placement', 0,
	json_object('test', json_object('id', (SELECT id FROM first_test), 'reps', initial_test_reps))
FROM user_profile WHERE initial_test_reps IS NOT NULL;
--> statement-breakpoint
INSERT INTO `plan_choices` (sequence, type, created_at, details)
SELECT sequence * 4 - 2, 'move', 0, json_object('position', json_object('column', plan_column, 'week', week, 'day', day))
FROM anchors WHERE passed = 1 AND position_id IS NOT previous_id;
--> statement-breakpoint
INSERT INTO `plan_choices` (sequence, type, created_at, details)
SELECT 4 * coalesce(
		(
			SELECT min(sequence) FROM sessions
			WHERE status != 'inProgress' AND position_id = user_profile.position_id
				AND sequence > (SELECT coalesce(max(sequence), 0) FROM anchors)
		),
		(SELECT coalesce(max(sequence), 0) + 1 FROM sessions WHERE status != 'inProgress')
	) - 2,
	'move', 0, json_object('position', json_object('column', plan_column, 'week', current_week, 'day', current_day))
FROM user_profile
WHERE initial_test_reps IS NOT NULL AND position_id IS NOT (SELECT id FROM anchors ORDER BY sequence DESC LIMIT 1);
--> statement-breakpoint
INSERT INTO `plan_choices` (sequence, type, created_at, details)
SELECT (SELECT coalesce(max(sequence), 0) FROM sessions WHERE status != 'inProgress') * 4 + 3, 'baseline',
	coalesce(
		(
			SELECT iif(instr(answered_offer_keys, 'longAbsence:' || id), ended_at + 14 * 86400000, 0)
			FROM sessions WHERE status = 'completed' ORDER BY sequence DESC LIMIT 1
		),
		0
	),
	json_object(
		'phase', phase,
		'hadGoalSet', json(iif(EXISTS (SELECT 1 FROM sessions WHERE best_set_reps >= 200 AND status != 'inProgress'), 'true', 'false')),
		'scalePercent', scale_percent,
		'positionId', position_id,
		'answeredOfferKeys', json(iif(json_valid(answered_offer_keys), answered_offer_keys, '[]'))
	)
FROM user_profile WHERE initial_test_reps IS NOT NULL;
--> statement-breakpoint
DROP TABLE `anchors`;--> statement-breakpoint
DROP TABLE `first_test`;
--> statement-breakpoint
CREATE TABLE `__new_sessions` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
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
	`round` integer NOT NULL,
	`sizing` text NOT NULL,
	`estimated_reps` real,
	`effort` text,
	`import_id` text,
	`local_date` text NOT NULL,
	`week_index` integer NOT NULL,
	`started_at` integer NOT NULL,
	`ended_at` integer,
	`last_activity_at` integer NOT NULL,
	`rewound_from_time` integer,
	`active_ms` integer NOT NULL,
	`current_set_index` integer NOT NULL,
	`rest_started_at` integer,
	`rest_ends_at` integer,
	`health_sync_state` text NOT NULL,
	`health_sample_id` text,
	`health_version` integer NOT NULL
);
--> statement-breakpoint
INSERT INTO `__new_sessions` (
	sequence, round, sizing,
	id, type, kind, status, passed, total_reps, best_set_reps, plan_column, week, day, local_date, week_index,
	started_at, ended_at, last_activity_at, active_ms, current_set_index, rest_started_at, rest_ends_at,
	health_sync_state, health_sample_id, health_version
)
SELECT
	sequence * 4, 1, iif(scale_percent = 100, 'table', iif(status = 'inProgress', 'fitted', 'scaled')),
	id, type, kind, status, passed, total_reps, best_set_reps, plan_column, week, day, local_date, week_index,
	started_at, ended_at, last_activity_at, active_ms, current_set_index, rest_started_at, rest_ends_at,
	health_sync_state, health_sample_id, health_version
FROM `sessions`;
--> statement-breakpoint
DROP TABLE `sessions`;--> statement-breakpoint
ALTER TABLE `__new_sessions` RENAME TO `sessions`;--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_id_unique` ON `sessions` (`id`);--> statement-breakpoint
CREATE INDEX `sessions_by_date` ON `sessions` (`local_date`,`started_at`,`sequence`,`type`,`status`,`total_reps`,`best_set_reps`);--> statement-breakpoint
CREATE INDEX `sessions_by_reps` ON `sessions` (`best_set_reps`,`sequence`,`total_reps`);--> statement-breakpoint
CREATE INDEX `sessions_by_week` ON `sessions` (`week_index`) WHERE type = 'plan' and status = 'completed';--> statement-breakpoint
CREATE INDEX `sessions_results` ON `sessions` (`type`) WHERE status = 'completed' and type != 'logged';--> statement-breakpoint
CREATE INDEX `sessions_goal_sets` ON `sessions` (`sequence`) WHERE best_set_reps >= 200 and status != 'inProgress';--> statement-breakpoint
CREATE INDEX `sessions_passes` ON `sessions` (`passed`) WHERE passed = 1;--> statement-breakpoint
CREATE INDEX `sessions_day_passes` ON `sessions` (`passed`) WHERE kind = 'day' and passed = 1;--> statement-breakpoint
CREATE INDEX `sessions_passed_days` ON `sessions` (`week`,`day`) WHERE kind = 'day' and passed = 1;--> statement-breakpoint
CREATE INDEX `sessions_by_import` ON `sessions` (`import_id`) WHERE import_id is not null;--> statement-breakpoint
CREATE INDEX `sessions_health_pending` ON `sessions` (`health_sync_state`) WHERE health_sync_state = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_in_progress` ON `sessions` (`status`) WHERE status = 'inProgress';--> statement-breakpoint
ALTER TABLE `user_profile` ADD `spoken_reps` text DEFAULT 'everyRep' NOT NULL;--> statement-breakpoint
ALTER TABLE `user_profile` ADD `language` text DEFAULT 'system' NOT NULL;--> statement-breakpoint
ALTER TABLE `user_profile` ADD `counting_language` text DEFAULT 'interface' NOT NULL;--> statement-breakpoint
ALTER TABLE `user_profile` DROP COLUMN `initial_test_reps`;--> statement-breakpoint
ALTER TABLE `user_profile` DROP COLUMN `plan_column`;--> statement-breakpoint
ALTER TABLE `user_profile` DROP COLUMN `current_week`;--> statement-breakpoint
ALTER TABLE `user_profile` DROP COLUMN `current_day`;--> statement-breakpoint
ALTER TABLE `user_profile` DROP COLUMN `scale_percent`;--> statement-breakpoint
ALTER TABLE `user_profile` DROP COLUMN `phase`;--> statement-breakpoint
ALTER TABLE `user_profile` DROP COLUMN `position_id`;--> statement-breakpoint
ALTER TABLE `user_profile` DROP COLUMN `lock_ends_at`;--> statement-breakpoint
ALTER TABLE `user_profile` DROP COLUMN `answered_offer_keys`;--> statement-breakpoint
ALTER TABLE `widget_snapshot` ADD `blocker` text;--> statement-breakpoint
ALTER TABLE `widget_snapshot` ADD `format_tag` text DEFAULT '' NOT NULL;
