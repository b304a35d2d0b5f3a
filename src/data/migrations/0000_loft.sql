CREATE TABLE `cuts` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`panel_id` text,
	`roll_id` text,
	`batch_id` text NOT NULL,
	`batch_size` integer NOT NULL,
	`entry_no` integer NOT NULL,
	`length_mm` integer NOT NULL,
	`sixteenths` integer NOT NULL,
	`waste_mm2` integer NOT NULL,
	`spoiled` integer NOT NULL,
	`cost_millicents` integer,
	`cloth_key` text NOT NULL,
	`dye_lot` text,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`panel_id`) REFERENCES `panels`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`roll_id`) REFERENCES `rolls`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "length_mm_range" CHECK(length_mm between 0 and 500000)
);
--> statement-breakpoint
CREATE INDEX `cuts_by_project` ON `cuts` (`project_id`,`roll_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `cuts_by_panel` ON `cuts` (`panel_id`);--> statement-breakpoint
CREATE INDEX `cuts_by_roll` ON `cuts` (`roll_id`,`entry_no`);--> statement-breakpoint
CREATE INDEX `cuts_by_batch` ON `cuts` (`batch_id`);--> statement-breakpoint
CREATE TABLE `yardage_adjustments` (
	`id` text PRIMARY KEY NOT NULL,
	`roll_id` text NOT NULL,
	`entry_no` integer NOT NULL,
	`delta_mm` integer NOT NULL,
	`original_delta_mm` integer NOT NULL,
	`balance_mm` integer NOT NULL,
	`reason` text NOT NULL,
	`note` text,
	`panel_id` text,
	`panel_code` text,
	`project_name` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`roll_id`) REFERENCES `rolls`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "reason_known" CHECK(reason in ('Cut', 'Revert', 'Manual')),
	CONSTRAINT "balance_mm_range" CHECK(balance_mm between 0 and 500000)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `entries_in_order` ON `yardage_adjustments` (`roll_id`,`entry_no`);--> statement-breakpoint
CREATE TABLE `panel_tally` (
	`status` text PRIMARY KEY NOT NULL,
	`count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `panels` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`roll_id` text,
	`code` text NOT NULL,
	`sort_key` text NOT NULL,
	`width_mm` integer NOT NULL,
	`length_mm` integer NOT NULL,
	`seam_allowance_mm` integer NOT NULL,
	`shape` text,
	`free_to_turn` integer NOT NULL,
	`status` text NOT NULL,
	`cut_length_mm` integer,
	`cut_at` integer,
	`sewn_at` integer,
	`notes` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`roll_id`) REFERENCES `rolls`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "code_length" CHECK(length(code) between 1 and 20),
	CONSTRAINT "status_known" CHECK(status in ('Marked', 'Cut', 'Sewn')),
	CONSTRAINT "width_mm_range" CHECK(width_mm between 1 and 10000),
	CONSTRAINT "length_mm_range" CHECK(length_mm between 1 and 60000),
	CONSTRAINT "seam_allowance_mm_range" CHECK(seam_allowance_mm between 0 and 100),
	CONSTRAINT "cut_length_mm_range" CHECK(cut_length_mm between 0 and 500000),
	CONSTRAINT "marked_is_uncut" CHECK(status <> 'Marked' or cut_length_mm is null),
	CONSTRAINT "moves_dated" CHECK((cut_at is null) = (status = 'Marked') and (sewn_at is null) = (status <> 'Sewn'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `panels_by_code` ON `panels` (`project_id`,`sort_key`);--> statement-breakpoint
CREATE INDEX `panels_by_status` ON `panels` (`project_id`,`status`,`sort_key`);--> statement-breakpoint
CREATE INDEX `panels_by_roll` ON `panels` (`roll_id`,`cut_at`) WHERE roll_id is not null;--> statement-breakpoint
CREATE INDEX `panels_by_cut_day` ON `panels` (`cut_at`) WHERE cut_at is not null;--> statement-breakpoint
CREATE INDEX `panels_by_sewn_day` ON `panels` (`sewn_at`) WHERE sewn_at is not null;--> statement-breakpoint
CREATE TABLE `plan_pieces` (
	`id` text PRIMARY KEY NOT NULL,
	`plan_id` text NOT NULL,
	`along_um` integer NOT NULL,
	`across_um` integer NOT NULL,
	`rotation` integer NOT NULL,
	`share_mm` integer NOT NULL,
	`share_sixteenths` integer NOT NULL,
	`planned_as` text NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `panels`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`plan_id`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "rotation_known" CHECK(rotation in (0, 90, 180, 270))
);
--> statement-breakpoint
CREATE INDEX `pieces_by_plan` ON `plan_pieces` (`plan_id`);--> statement-breakpoint
CREATE TABLE `plans` (
	`id` text PRIMARY KEY NOT NULL,
	`roll_id` text NOT NULL,
	`roll_width_mm` integer NOT NULL,
	`one_way` integer NOT NULL,
	`length_mm` integer NOT NULL,
	`sixteenths` integer NOT NULL,
	`unit_system` text NOT NULL,
	`gap_mm` integer NOT NULL,
	`margin_mm` integer NOT NULL,
	`straight_cuts` integer NOT NULL,
	`piece_count` integer NOT NULL,
	`stale` integer NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`roll_id`) REFERENCES `rolls`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "length_positive" CHECK(length_mm > 0)
);
--> statement-breakpoint
CREATE INDEX `plans_by_roll` ON `plans` (`roll_id`);--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`search_key` text NOT NULL,
	`type` text NOT NULL,
	`client_label` text,
	`status` text NOT NULL,
	`luff_mm` integer,
	`foot_mm` integer,
	`leech_mm` integer,
	`due_date` text,
	`notes` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	CONSTRAINT "name_length" CHECK(length(name) between 1 and 60),
	CONSTRAINT "type_known" CHECK(type in ('Mainsail', 'Jib', 'Genoa', 'Spinnaker', 'Awning', 'Shade sail', 'Cover', 'Other')),
	CONSTRAINT "status_known" CHECK(status in ('Lofted', 'Measured', 'Sewn')),
	CONSTRAINT "luff_mm_range" CHECK(luff_mm between 1 and 60000),
	CONSTRAINT "foot_mm_range" CHECK(foot_mm between 1 and 60000),
	CONSTRAINT "leech_mm_range" CHECK(leech_mm between 1 and 60000),
	CONSTRAINT "due_date_real" CHECK(due_date is date(due_date))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `projects_by_age` ON `projects` (`created_at`);--> statement-breakpoint
CREATE INDEX `projects_listed` ON `projects` ((status <> 'Sewn'),`created_at`,`type`,`search_key`,`status`);--> statement-breakpoint
CREATE INDEX `projects_by_status` ON `projects` (`status`,`luff_mm`);--> statement-breakpoint
CREATE INDEX `projects_due` ON `projects` (`due_date`) WHERE status <> 'Sewn';--> statement-breakpoint
CREATE TABLE `reservations` (
	`id` text PRIMARY KEY NOT NULL,
	`roll_id` text NOT NULL,
	`project_id` text NOT NULL,
	`place` integer NOT NULL,
	`hold_mm` integer NOT NULL,
	`hold_after_entry` integer NOT NULL,
	`hold_left_mm` integer NOT NULL,
	`reserved_mm` integer NOT NULL,
	`reserved_sixteenths` integer NOT NULL,
	FOREIGN KEY (`roll_id`) REFERENCES `rolls`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "hold_left_mm_range" CHECK(hold_left_mm between 0 and min(hold_mm, reserved_mm))
);
--> statement-breakpoint
CREATE INDEX `reservations_in_line` ON `reservations` (`roll_id`,`place`);--> statement-breakpoint
CREATE UNIQUE INDEX `reservations_by_project` ON `reservations` (`project_id`,`roll_id`);--> statement-breakpoint
CREATE TABLE `rolls` (
	`id` text PRIMARY KEY NOT NULL,
	`label` text NOT NULL,
	`search_key` text NOT NULL,
	`sort_key` text NOT NULL,
	`material` text NOT NULL,
	`color` text,
	`weight_oz` real,
	`weight_unit` text NOT NULL,
	`width_mm` integer NOT NULL,
	`original_length_mm` integer NOT NULL,
	`remaining_length_mm` integer NOT NULL,
	`remaining_sixteenths` integer NOT NULL,
	`counted_at_entry` integer NOT NULL,
	`dye_lot` text,
	`shelf` text,
	`price_cents` integer,
	`price_unit` text NOT NULL,
	`one_way` integer NOT NULL,
	`is_offcut` integer NOT NULL,
	`parent_roll_id` text,
	`parent_label` text,
	`from_cut_id` text,
	`archived_at` integer,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`parent_roll_id`) REFERENCES `rolls`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`from_cut_id`) REFERENCES `cuts`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "label_length" CHECK(length(label) between 1 and 40),
	CONSTRAINT "material_known" CHECK(material in ('Dacron', 'Sunbrella', 'Laminate', 'Nylon', 'Mesh', 'Other')),
	CONSTRAINT "weight_unit_known" CHECK(weight_unit in ('sm oz', 'oz/yd²', 'g/m²')),
	CONSTRAINT "price_unit_known" CHECK(price_unit in ('yd', 'm')),
	CONSTRAINT "weight_positive" CHECK(weight_oz > 0),
	CONSTRAINT "price_cents_range" CHECK(price_cents between 0 and 100000000),
	CONSTRAINT "width_mm_range" CHECK(width_mm between 1 and 10000),
	CONSTRAINT "original_length_mm_range" CHECK(original_length_mm between 1 and 500000),
	CONSTRAINT "remaining_length_mm_range" CHECK(remaining_length_mm between 0 and original_length_mm)
);
--> statement-breakpoint
CREATE INDEX `rolls_listed` ON `rolls` (`archived_at`,`material`,`is_offcut`,`sort_key`);--> statement-breakpoint
CREATE INDEX `rolls_lowest` ON `rolls` (`archived_at`,`is_offcut`,`remaining_length_mm`);--> statement-breakpoint
CREATE INDEX `rolls_by_parent` ON `rolls` (`parent_roll_id`) WHERE parent_roll_id is not null;--> statement-breakpoint
CREATE INDEX `rolls_by_cut` ON `rolls` (`from_cut_id`) WHERE from_cut_id is not null;--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`unit_system` text NOT NULL,
	`low_threshold_mm` integer NOT NULL,
	`default_seam_allowance_mm` integer NOT NULL,
	`longest_roll_mm` integer NOT NULL,
	`metric_units` text NOT NULL,
	CONSTRAINT "one_row" CHECK(id = 1),
	CONSTRAINT "unit_system_known" CHECK(unit_system in ('imperial', 'metric')),
	CONSTRAINT "low_threshold_mm_range" CHECK(low_threshold_mm between 0 and 500000),
	CONSTRAINT "default_seam_allowance_mm_range" CHECK(default_seam_allowance_mm between 0 and 100),
	CONSTRAINT "longest_roll_mm_range" CHECK(longest_roll_mm between 60000 and 500000)
);
