CREATE TABLE `cycle_presets` (
	`id` text PRIMARY KEY NOT NULL,
	`machine_id` text NOT NULL,
	`name` text NOT NULL,
	`duration_sec` integer NOT NULL,
	`early_alert_min` integer NOT NULL,
	`sound_id` text NOT NULL,
	`sort_order` integer NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`machine_id`) REFERENCES `machines`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `cycle_presets_by_machine` ON `cycle_presets` (`machine_id`,`sort_order`);--> statement-breakpoint
CREATE TABLE `machines` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`location` text,
	`color` text NOT NULL,
	`machine_type` text DEFAULT 'washer' NOT NULL,
	`sort_order` integer NOT NULL,
	`created_at` text NOT NULL,
	`archived` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `machines_by_order` ON `machines` (`archived`,`sort_order`);--> statement-breakpoint
CREATE TABLE `runs` (
	`id` text PRIMARY KEY NOT NULL,
	`machine_id` text NOT NULL,
	`preset_id` text,
	`machine_name_snapshot` text NOT NULL,
	`cycle_name_snapshot` text NOT NULL,
	`started_at_utc` text NOT NULL,
	`planned_end_utc` text NOT NULL,
	`early_alert_min` integer NOT NULL,
	`sound_id` text NOT NULL,
	`time_zone` text NOT NULL,
	`status` text NOT NULL,
	`finished_at_utc` text,
	`unloaded_at_utc` text,
	`cancelled_at_utc` text,
	FOREIGN KEY (`machine_id`) REFERENCES `machines`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`preset_id`) REFERENCES `cycle_presets`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `runs_open_by_machine` ON `runs` (`machine_id`) WHERE status in ('running', 'finished');--> statement-breakpoint
CREATE INDEX `runs_by_start` ON `runs` (`started_at_utc`);--> statement-breakpoint
CREATE INDEX `runs_by_machine` ON `runs` (`machine_id`,`started_at_utc`);--> statement-breakpoint
CREATE INDEX `runs_with_preset_by_machine` ON `runs` (`machine_id`,`started_at_utc`) WHERE preset_id is not null;--> statement-breakpoint
CREATE INDEX `runs_by_preset` ON `runs` (`preset_id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`theme` text DEFAULT 'system' NOT NULL,
	`default_sound_id` text DEFAULT 'chime' NOT NULL,
	`default_early_alert_min` integer DEFAULT 0 NOT NULL,
	`unload_reminders_enabled` integer DEFAULT true NOT NULL,
	`premium_active` integer DEFAULT false NOT NULL,
	`premium_checked_at` text,
	CONSTRAINT "settings_single_row" CHECK(id = 1)
);
