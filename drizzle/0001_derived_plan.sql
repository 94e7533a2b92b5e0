CREATE TABLE `future_times` (
	`time` integer PRIMARY KEY NOT NULL,
	`observed_at` integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE `sessions` ADD `rewound_from_time` integer;--> statement-breakpoint
ALTER TABLE `widget_snapshot` ADD `blocker` text;