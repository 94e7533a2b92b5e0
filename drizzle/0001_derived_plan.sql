CREATE TABLE `future_times` (
	`time` integer PRIMARY KEY NOT NULL,
	`observed_at` integer NOT NULL
);
--> statement-breakpoint
DROP INDEX `sessions_by_reps`;--> statement-breakpoint
ALTER TABLE `sessions` ADD `import_id` text;--> statement-breakpoint
ALTER TABLE `sessions` ADD `rewound_from_time` integer;--> statement-breakpoint
CREATE INDEX `sessions_by_import` ON `sessions` (`import_id`) WHERE import_id is not null;--> statement-breakpoint
CREATE INDEX `sessions_by_reps` ON `sessions` (`best_set_reps`,`sequence`,`total_reps`);--> statement-breakpoint
ALTER TABLE `user_profile` ADD `spoken_reps` text DEFAULT 'everyRep' NOT NULL;--> statement-breakpoint
ALTER TABLE `widget_snapshot` ADD `blocker` text;