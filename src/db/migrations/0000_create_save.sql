CREATE TABLE `celebrations` (
	`plant_id` text NOT NULL,
	`type` text NOT NULL,
	FOREIGN KEY (`plant_id`) REFERENCES `plants`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `infestations` (
	`id` text NOT NULL,
	`plant_id` text NOT NULL,
	`pest` text NOT NULL,
	`severity` integer NOT NULL,
	`started_at` integer NOT NULL,
	`age_hours` integer NOT NULL,
	PRIMARY KEY(`plant_id`, `pest`),
	FOREIGN KEY (`plant_id`) REFERENCES `plants`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "severity_range" CHECK("infestations"."severity" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE `journal_entries` (
	`id` integer PRIMARY KEY NOT NULL,
	`plant_id` text NOT NULL,
	`category` text NOT NULL,
	`at` integer NOT NULL,
	`type` text NOT NULL,
	`care_type` text,
	`pest` text,
	`appearance` text,
	FOREIGN KEY (`plant_id`) REFERENCES `plants`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `journal_entries_plant` ON `journal_entries` (`plant_id`,`category`);--> statement-breakpoint
CREATE TABLE `owned_items` (
	`item_id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`acquired_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pause` (
	`id` integer PRIMARY KEY NOT NULL,
	`paused_until` integer
);
--> statement-breakpoint
CREATE TABLE `plant_slots` (
	`slot_id` text PRIMARY KEY NOT NULL,
	`plant_id` text NOT NULL,
	FOREIGN KEY (`plant_id`) REFERENCES `plants`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `plant_slots_plant` ON `plant_slots` (`plant_id`);--> statement-breakpoint
CREATE TABLE `plants` (
	`id` text PRIMARY KEY NOT NULL,
	`species_id` text NOT NULL,
	`name` text NOT NULL,
	`personality` text NOT NULL,
	`status` text NOT NULL,
	`stage` integer NOT NULL,
	`stage_progress` real NOT NULL,
	`moisture` real NOT NULL,
	`humidity` real NOT NULL,
	`nutrients` real NOT NULL,
	`dust` real NOT NULL,
	`light` real NOT NULL,
	`health` real NOT NULL,
	`root_rot` integer NOT NULL,
	`blooming` integer NOT NULL,
	`is_rescue` integer NOT NULL,
	`rescue_healed_days` integer NOT NULL,
	`placement` text NOT NULL,
	`pot_id` text NOT NULL,
	`parent_id` text,
	`created_at` integer NOT NULL,
	`last_tick_at` integer NOT NULL,
	`last_cutting_at` integer,
	`ended_at` integer,
	`age_hours` integer NOT NULL,
	`hour_remainder_ms` integer NOT NULL,
	`root_rot_hours` integer NOT NULL,
	`bloom_hours` integer NOT NULL,
	`healed_hours` integer NOT NULL,
	`pet_reach_hours` integer NOT NULL,
	`damage` text NOT NULL,
	`health_history` text NOT NULL,
	FOREIGN KEY (`parent_id`) REFERENCES `plants`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "stage_range" CHECK("plants"."stage" between 0 and 3),
	CONSTRAINT "stage_progress_range" CHECK("plants"."stage_progress" between 0 and 1),
	CONSTRAINT "moisture_range" CHECK("plants"."moisture" between 0 and 100),
	CONSTRAINT "humidity_range" CHECK("plants"."humidity" between 0 and 100),
	CONSTRAINT "nutrients_range" CHECK("plants"."nutrients" between 0 and 100),
	CONSTRAINT "dust_range" CHECK("plants"."dust" between 0 and 100),
	CONSTRAINT "light_range" CHECK("plants"."light" between 0 and 100),
	CONSTRAINT "health_range" CHECK("plants"."health" between 0 and 100)
);
--> statement-breakpoint
CREATE INDEX `plants_parent` ON `plants` (`parent_id`);--> statement-breakpoint
CREATE TABLE `progress` (
	`id` integer PRIMARY KEY NOT NULL,
	`seed` text NOT NULL,
	`play_day_count` integer NOT NULL,
	`last_play_date` text NOT NULL,
	`last_rescue_decision_date` text,
	`counters` text NOT NULL,
	`collection` text NOT NULL,
	`claimed_achievement_ids` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `purchases` (
	`id` text PRIMARY KEY NOT NULL,
	`product_id` text NOT NULL,
	`coins` integer NOT NULL,
	`store_tx_id` text,
	`status` text NOT NULL,
	`at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `purchases_store_tx` ON `purchases` (`store_tx_id`);--> statement-breakpoint
CREATE TABLE `quiz_attempts` (
	`date` text PRIMARY KEY NOT NULL,
	`question_id` text NOT NULL,
	`chosen_index` integer NOT NULL,
	`correct` integer NOT NULL,
	`coins_awarded` integer NOT NULL,
	CONSTRAINT "chosen_index_range" CHECK("quiz_attempts"."chosen_index" between 0 and 3)
);
--> statement-breakpoint
CREATE TABLE `room` (
	`id` integer PRIMARY KEY NOT NULL,
	`wallpaper_id` text NOT NULL,
	`lamp_on` integer NOT NULL,
	`pet_id` text,
	`is_pet_sad` integer NOT NULL,
	`window_side` text NOT NULL,
	`decor_slots` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`language` text NOT NULL,
	`background_color` text NOT NULL,
	`hemisphere` text NOT NULL,
	`is_sound_on` integer NOT NULL,
	`notify` text NOT NULL,
	`quiet_start` text NOT NULL,
	`quiet_end` text NOT NULL,
	`is_first_run_complete` integer NOT NULL,
	`is_alert_primer_answered` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `visits` (
	`id` text PRIMARY KEY NOT NULL,
	`at` integer NOT NULL,
	`night_date` text NOT NULL,
	`visitor_id` text NOT NULL,
	`coins` integer NOT NULL,
	`is_collected` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `visits_night` ON `visits` (`night_date`);--> statement-breakpoint
CREATE TABLE `wallet` (
	`id` integer PRIMARY KEY NOT NULL,
	`coins` integer NOT NULL,
	CONSTRAINT "coins_not_negative" CHECK("wallet"."coins" >= 0)
);
