CREATE TABLE `drill_results` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`drill_code` text NOT NULL,
	`recorded_at` integer NOT NULL,
	`value` real NOT NULL,
	`confidence` text NOT NULL,
	`details` text NOT NULL,
	`clip_name` text,
	`source` text DEFAULT 'verified' NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `drill_results_clip_name_unique` ON `drill_results` (`clip_name`);--> statement-breakpoint
CREATE INDEX `drill_results_by_drill` ON `drill_results` (`user_id`,`drill_code`,`recorded_at`,`value`);--> statement-breakpoint
CREATE INDEX `drill_results_by_value` ON `drill_results` (`user_id`,`drill_code`,`value`,`recorded_at`);--> statement-breakpoint
CREATE TABLE `body_measurements` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`user_id` text NOT NULL,
	`date` text NOT NULL,
	`height_in` real NOT NULL,
	`weight_lb` real NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `body_measurements_by_date` ON `body_measurements` (`user_id`,`date`);--> statement-breakpoint
CREATE TABLE `game_logs` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`user_id` text NOT NULL,
	`date` text NOT NULL,
	`sport` text NOT NULL,
	`opponent` text NOT NULL,
	`minutes` integer NOT NULL,
	`stats` text NOT NULL,
	`source` text DEFAULT 'manual' NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `game_logs_by_date` ON `game_logs` (`user_id`,`date`);--> statement-breakpoint
CREATE TABLE `health_links` (
	`user_id` text PRIMARY KEY NOT NULL,
	`connected` integer NOT NULL,
	`last_read_at` integer,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `injuries` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`user_id` text NOT NULL,
	`body_area` text NOT NULL,
	`side` text NOT NULL,
	`description` text NOT NULL,
	`onset_date` text NOT NULL,
	`pain_level` integer NOT NULL,
	`status` text NOT NULL,
	`returned_date` text,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `injuries_by_onset` ON `injuries` (`user_id`,`onset_date`);--> statement-breakpoint
CREATE TABLE `rehab_sessions` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`injury_id` integer NOT NULL,
	`date` text NOT NULL,
	`duration_min` integer NOT NULL,
	`notes` text NOT NULL,
	`pain_after` integer NOT NULL,
	FOREIGN KEY (`injury_id`) REFERENCES `injuries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `rehab_sessions_by_date` ON `rehab_sessions` (`injury_id`,`date`);--> statement-breakpoint
CREATE TABLE `sleep_logs` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`user_id` text NOT NULL,
	`date` text NOT NULL,
	`bedtime` text NOT NULL,
	`wake_time` text NOT NULL,
	`duration_min` integer NOT NULL,
	`quality` integer NOT NULL,
	`naps` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sleep_logs_by_date` ON `sleep_logs` (`user_id`,`date`);--> statement-breakpoint
CREATE TABLE `guardian_consents` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`guardian_name` text NOT NULL,
	`relationship` text NOT NULL,
	`contact_email` text,
	`consented` integer NOT NULL,
	`consented_at` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `guardian_consents_user_id_unique` ON `guardian_consents` (`user_id`);--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`auth_subject` text NOT NULL,
	`birth_date` text NOT NULL,
	`is_minor` integer NOT NULL,
	`units` text DEFAULT 'imperial' NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_auth_subject_unique` ON `users` (`auth_subject`);