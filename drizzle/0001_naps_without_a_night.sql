PRAGMA foreign_keys=OFF;--> statement-breakpoint
CREATE TABLE `__new_sleep_logs` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`user_id` text NOT NULL,
	`date` text NOT NULL,
	`bedtime` text,
	`wake_time` text,
	`duration_min` integer,
	`quality` integer,
	`naps` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
INSERT INTO `__new_sleep_logs`("id", "user_id", "date", "bedtime", "wake_time", "duration_min", "quality", "naps") SELECT "id", "user_id", "date", "bedtime", "wake_time", "duration_min", "quality", "naps" FROM `sleep_logs`;--> statement-breakpoint
DROP TABLE `sleep_logs`;--> statement-breakpoint
ALTER TABLE `__new_sleep_logs` RENAME TO `sleep_logs`;--> statement-breakpoint
PRAGMA foreign_keys=ON;--> statement-breakpoint
CREATE INDEX `sleep_logs_by_date` ON `sleep_logs` (`user_id`,`date`);