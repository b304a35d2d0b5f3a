CREATE TABLE `__new_projects` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`search_key` text NOT NULL,
	`type` text NOT NULL,
	`client_label` text,
	`status` text NOT NULL,
	`luff_nm` integer,
	`foot_nm` integer,
	`leech_nm` integer,
	`due_date` text,
	`notes` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`luff_mm` integer GENERATED ALWAYS AS (round(luff_nm / 1e6)) VIRTUAL,
	`foot_mm` integer GENERATED ALWAYS AS (round(foot_nm / 1e6)) VIRTUAL,
	`leech_mm` integer GENERATED ALWAYS AS (round(leech_nm / 1e6)) VIRTUAL,
	CONSTRAINT "name_length" CHECK(length(name) between 1 and 60),
	CONSTRAINT "type_known" CHECK(type in ('Mainsail', 'Jib', 'Genoa', 'Spinnaker', 'Awning', 'Shade sail', 'Cover', 'Other')),
	CONSTRAINT "status_known" CHECK(status in ('Lofted', 'Measured', 'Sewn')),
	CONSTRAINT "luff_mm_range" CHECK(luff_mm between 1 and 60000),
	CONSTRAINT "foot_mm_range" CHECK(foot_mm between 1 and 60000),
	CONSTRAINT "leech_mm_range" CHECK(leech_mm between 1 and 60000),
	CONSTRAINT "due_date_real" CHECK(due_date is date(due_date))
);
--> statement-breakpoint
INSERT INTO __new_projects (id, name, search_key, type, client_label, status, luff_nm, foot_nm, leech_nm, due_date, notes, created_at, updated_at)
SELECT id, name, search_key, type, client_label, status, luff_mm * 1000000, foot_mm * 1000000, leech_mm * 1000000, due_date, notes, created_at, updated_at FROM projects;
--> statement-breakpoint
DROP TABLE projects;
--> statement-breakpoint
ALTER TABLE __new_projects RENAME TO projects;
--> statement-breakpoint
CREATE UNIQUE INDEX `projects_by_age` ON `projects` (`created_at`);
--> statement-breakpoint
CREATE INDEX `projects_listed` ON `projects` ((status <> 'Sewn'),`created_at`,`type`,`search_key`,`status`);
--> statement-breakpoint
CREATE INDEX `projects_by_status` ON `projects` (`status`,`luff_nm`);
--> statement-breakpoint
CREATE INDEX `projects_due` ON `projects` (`due_date`) WHERE status <> 'Sewn';
--> statement-breakpoint
CREATE TABLE `__new_rolls` (
	`id` text PRIMARY KEY NOT NULL,
	`label` text NOT NULL,
	`search_key` text NOT NULL,
	`sort_key` text NOT NULL,
	`material` text NOT NULL,
	`color` text,
	`weight_oz` real,
	`weight_unit` text NOT NULL,
	`width_nm` integer NOT NULL,
	`original_length_nm` integer NOT NULL,
	`remaining_length_nm` integer NOT NULL,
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
	`within_batches` text,
	`archived_at` integer,
	`created_at` integer NOT NULL,
	`width_mm` integer GENERATED ALWAYS AS (round(width_nm / 1e6)) VIRTUAL,
	`original_length_mm` integer GENERATED ALWAYS AS (round(original_length_nm / 1e6)) VIRTUAL,
	`remaining_length_mm` integer GENERATED ALWAYS AS (round(remaining_length_nm / 1e6)) VIRTUAL,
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
	CONSTRAINT "remaining_length_nm_range" CHECK(remaining_length_nm between 0 and original_length_nm)
);
--> statement-breakpoint
INSERT INTO __new_rolls (id, label, search_key, sort_key, material, color, weight_oz, weight_unit, width_nm, original_length_nm, remaining_length_nm, counted_at_entry, dye_lot, shelf, price_cents, price_unit, one_way, is_offcut, parent_roll_id, parent_label, from_cut_id, archived_at, created_at)
SELECT id, label, search_key, sort_key, material, color, weight_oz, weight_unit, width_mm * 1000000, original_length_mm * 1000000, remaining_length_mm * 1000000, counted_at_entry, dye_lot, shelf, price_cents, price_unit, one_way, is_offcut, parent_roll_id, parent_label, from_cut_id, archived_at, created_at FROM rolls;
--> statement-breakpoint
DROP TABLE rolls;
--> statement-breakpoint
ALTER TABLE __new_rolls RENAME TO rolls;
--> statement-breakpoint
CREATE INDEX `rolls_listed` ON `rolls` (`archived_at`,`material`,`is_offcut`,`sort_key`);
--> statement-breakpoint
CREATE INDEX `rolls_lowest` ON `rolls` (`archived_at`,`is_offcut`,`remaining_length_nm`);
--> statement-breakpoint
CREATE INDEX `rolls_by_parent` ON `rolls` (`parent_roll_id`) WHERE parent_roll_id is not null;
--> statement-breakpoint
CREATE INDEX `rolls_by_cut` ON `rolls` (`from_cut_id`) WHERE from_cut_id is not null;
--> statement-breakpoint
CREATE TABLE `__new_panels` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`roll_id` text,
	`code` text NOT NULL,
	`sort_key` text NOT NULL,
	`width_nm` integer NOT NULL,
	`length_nm` integer NOT NULL,
	`seam_allowance_nm` integer NOT NULL,
	`shape` text,
	`free_to_turn` integer NOT NULL,
	`status` text NOT NULL,
	`cut_length_nm` integer,
	`cut_at` integer,
	`sewn_at` integer,
	`notes` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`width_mm` integer GENERATED ALWAYS AS (round(width_nm / 1e6)) VIRTUAL,
	`length_mm` integer GENERATED ALWAYS AS (round(length_nm / 1e6)) VIRTUAL,
	`seam_allowance_mm` integer GENERATED ALWAYS AS (round(seam_allowance_nm / 1e6)) VIRTUAL,
	`cut_length_mm` integer GENERATED ALWAYS AS (round(cut_length_nm / 1e6)) VIRTUAL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`roll_id`) REFERENCES `rolls`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "code_length" CHECK(length(code) between 1 and 20),
	CONSTRAINT "status_known" CHECK(status in ('Marked', 'Cut', 'Sewn')),
	CONSTRAINT "width_mm_range" CHECK(width_mm between 1 and 10000),
	CONSTRAINT "length_mm_range" CHECK(length_mm between 1 and 60000),
	CONSTRAINT "seam_allowance_mm_range" CHECK(seam_allowance_mm between 0 and 100),
	CONSTRAINT "cut_length_mm_range" CHECK(cut_length_mm between 0 and 500000),
	CONSTRAINT "marked_is_uncut" CHECK(status <> 'Marked' or cut_length_nm is null),
	CONSTRAINT "moves_dated" CHECK((cut_at is null) = (status = 'Marked') and (sewn_at is null) = (status <> 'Sewn'))
);
--> statement-breakpoint
INSERT INTO __new_panels (id, project_id, roll_id, code, sort_key, width_nm, length_nm, seam_allowance_nm, shape, free_to_turn, status, cut_length_nm, cut_at, sewn_at, notes, created_at, updated_at)
SELECT id, project_id, roll_id, code, sort_key, width_mm * 1000000, length_mm * 1000000, seam_allowance_mm * 1000000, shape, free_to_turn, status, cut_length_mm * 1000000, cut_at, sewn_at, notes, created_at, updated_at FROM panels;
--> statement-breakpoint
DROP TABLE panels;
--> statement-breakpoint
ALTER TABLE __new_panels RENAME TO panels;
--> statement-breakpoint
CREATE UNIQUE INDEX `panels_by_code` ON `panels` (`project_id`,`sort_key`);
--> statement-breakpoint
CREATE INDEX `panels_by_status` ON `panels` (`project_id`,`status`,`sort_key`);
--> statement-breakpoint
CREATE INDEX `panels_by_roll` ON `panels` (`roll_id`,`cut_at`) WHERE roll_id is not null;
--> statement-breakpoint
CREATE INDEX `panels_by_cut_day` ON `panels` (`cut_at`) WHERE cut_at is not null;
--> statement-breakpoint
CREATE INDEX `panels_by_sewn_day` ON `panels` (`sewn_at`) WHERE sewn_at is not null;
--> statement-breakpoint
CREATE TABLE `__new_yardage_adjustments` (
	`id` text PRIMARY KEY NOT NULL,
	`roll_id` text NOT NULL,
	`entry_no` integer NOT NULL,
	`delta_nm` integer NOT NULL,
	`original_delta_nm` integer NOT NULL,
	`balance_nm` integer NOT NULL,
	`reason` text NOT NULL,
	`note` text,
	`panel_id` text,
	`panel_code` text,
	`project_name` text,
	`created_at` integer NOT NULL,
	`delta_mm` integer GENERATED ALWAYS AS (round(delta_nm / 1e6)) VIRTUAL,
	FOREIGN KEY (`roll_id`) REFERENCES `rolls`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "reason_known" CHECK(reason in ('Cut', 'Revert', 'Manual')),
	CONSTRAINT "balance_not_negative" CHECK(balance_nm >= 0)
);
--> statement-breakpoint
INSERT INTO __new_yardage_adjustments (id, roll_id, entry_no, delta_nm, original_delta_nm, balance_nm, reason, note, panel_id, panel_code, project_name, created_at)
SELECT id, roll_id, entry_no, delta_mm * 1000000, original_delta_mm * 1000000, balance_mm * 1000000, reason, note, panel_id, panel_code, project_name, created_at FROM yardage_adjustments;
--> statement-breakpoint
DROP TABLE yardage_adjustments;
--> statement-breakpoint
ALTER TABLE __new_yardage_adjustments RENAME TO yardage_adjustments;
--> statement-breakpoint
CREATE UNIQUE INDEX `entries_in_order` ON `yardage_adjustments` (`roll_id`,`entry_no`);
--> statement-breakpoint
CREATE TABLE `__new_cuts` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`panel_id` text,
	`roll_id` text,
	`batch_id` text NOT NULL,
	`batch_size` integer NOT NULL,
	`entry_no` integer NOT NULL,
	`length_nm` integer NOT NULL,
	`waste_mm2` integer NOT NULL,
	`spoiled` integer NOT NULL,
	`cost_millicents` integer,
	`cloth_key` text NOT NULL,
	`dye_lot` text,
	`within_batches` text,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`panel_id`) REFERENCES `panels`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`roll_id`) REFERENCES `rolls`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "length_not_negative" CHECK(length_nm >= 0)
);
--> statement-breakpoint
INSERT INTO __new_cuts (id, project_id, panel_id, roll_id, batch_id, batch_size, entry_no, length_nm, waste_mm2, spoiled, cost_millicents, cloth_key, dye_lot)
SELECT id, project_id, panel_id, roll_id, batch_id, batch_size, entry_no, length_mm * 1000000, waste_mm2, spoiled, cost_millicents, cloth_key, dye_lot FROM cuts;
--> statement-breakpoint
DROP TABLE cuts;
--> statement-breakpoint
ALTER TABLE __new_cuts RENAME TO cuts;
--> statement-breakpoint
CREATE INDEX `cuts_by_project` ON `cuts` (`project_id`,`roll_id`);
--> statement-breakpoint
CREATE UNIQUE INDEX `cuts_by_panel` ON `cuts` (`panel_id`);
--> statement-breakpoint
CREATE INDEX `cuts_by_roll` ON `cuts` (`roll_id`,`entry_no`);
--> statement-breakpoint
CREATE INDEX `cuts_by_batch` ON `cuts` (`batch_id`);
--> statement-breakpoint
CREATE TABLE `__new_reservations` (
	`id` text PRIMARY KEY NOT NULL,
	`roll_id` text NOT NULL,
	`project_id` text NOT NULL,
	`place` integer NOT NULL,
	`hold_nm` integer NOT NULL,
	`hold_after_entry` integer NOT NULL,
	`hold_left_nm` integer NOT NULL,
	`reserved_nm` integer NOT NULL,
	FOREIGN KEY (`roll_id`) REFERENCES `rolls`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "hold_left_nm_range" CHECK(hold_left_nm between 0 and min(hold_nm, reserved_nm))
);
--> statement-breakpoint
INSERT INTO __new_reservations (id, roll_id, project_id, place, hold_nm, hold_after_entry, hold_left_nm, reserved_nm)
SELECT id, roll_id, project_id, place, hold_mm * 1000000, hold_after_entry, hold_left_mm * 1000000, reserved_mm * 1000000 FROM reservations;
--> statement-breakpoint
DROP TABLE reservations;
--> statement-breakpoint
ALTER TABLE __new_reservations RENAME TO reservations;
--> statement-breakpoint
CREATE INDEX `reservations_in_line` ON `reservations` (`roll_id`,`place`);
--> statement-breakpoint
CREATE UNIQUE INDEX `reservations_by_project` ON `reservations` (`project_id`,`roll_id`);
--> statement-breakpoint
CREATE TABLE `__new_plans` (
	`id` text PRIMARY KEY NOT NULL,
	`roll_id` text NOT NULL,
	`roll_width_nm` integer NOT NULL,
	`one_way` integer NOT NULL,
	`length_nm` integer NOT NULL,
	`gap_nm` integer NOT NULL,
	`margin_nm` integer NOT NULL,
	`straight_cuts` integer NOT NULL,
	`piece_count` integer NOT NULL,
	`stale` integer NOT NULL,
	`stale_note` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`roll_id`) REFERENCES `rolls`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "length_positive" CHECK(length_nm > 0)
);
--> statement-breakpoint
INSERT INTO __new_plans (id, roll_id, roll_width_nm, one_way, length_nm, gap_nm, margin_nm, straight_cuts, piece_count, stale, created_at)
SELECT id, roll_id, roll_width_mm * 1000000, one_way, length_mm * 1000000, gap_mm * 1000000, margin_mm * 1000000, straight_cuts, piece_count, stale, created_at FROM plans;
--> statement-breakpoint
DROP TABLE plans;
--> statement-breakpoint
ALTER TABLE __new_plans RENAME TO plans;
--> statement-breakpoint
CREATE INDEX `plans_by_roll` ON `plans` (`roll_id`);
--> statement-breakpoint
CREATE TABLE `__new_plan_pieces` (
	`id` text PRIMARY KEY NOT NULL,
	`plan_id` text NOT NULL,
	`along_nm` integer NOT NULL,
	`across_nm` integer NOT NULL,
	`rotation` integer NOT NULL,
	`share_nm` integer NOT NULL,
	`planned_as` text NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `panels`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`plan_id`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "rotation_known" CHECK(rotation in (0, 90, 180, 270))
);
--> statement-breakpoint
INSERT INTO __new_plan_pieces (id, plan_id, along_nm, across_nm, rotation, share_nm, planned_as)
SELECT id, plan_id, along_um * 1000, across_um * 1000, rotation, share_mm * 1000000, planned_as FROM plan_pieces;
--> statement-breakpoint
DROP TABLE plan_pieces;
--> statement-breakpoint
ALTER TABLE __new_plan_pieces RENAME TO plan_pieces;
--> statement-breakpoint
CREATE INDEX `pieces_by_plan` ON `plan_pieces` (`plan_id`);
--> statement-breakpoint
CREATE TABLE `__new_settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`unit_system` text NOT NULL,
	`low_threshold_nm` integer NOT NULL,
	`default_seam_allowance_nm` integer NOT NULL,
	`longest_roll_nm` integer NOT NULL,
	`metric_units` text NOT NULL,
	`low_threshold_mm` integer GENERATED ALWAYS AS (round(low_threshold_nm / 1e6)) VIRTUAL,
	`default_seam_allowance_mm` integer GENERATED ALWAYS AS (round(default_seam_allowance_nm / 1e6)) VIRTUAL,
	CONSTRAINT "one_row" CHECK(id = 1),
	CONSTRAINT "unit_system_known" CHECK(unit_system in ('imperial', 'metric')),
	CONSTRAINT "low_threshold_mm_range" CHECK(low_threshold_mm between 0 and 500000),
	CONSTRAINT "default_seam_allowance_mm_range" CHECK(default_seam_allowance_mm between 0 and 100),
	CONSTRAINT "longest_roll_positive" CHECK(longest_roll_nm > 0)
);
--> statement-breakpoint
INSERT INTO __new_settings (id, unit_system, low_threshold_nm, default_seam_allowance_nm, longest_roll_nm, metric_units)
SELECT id, unit_system, low_threshold_mm * 1000000, default_seam_allowance_mm * 1000000, longest_roll_mm * 1000000, metric_units FROM settings;
--> statement-breakpoint
DROP TABLE settings;
--> statement-breakpoint
ALTER TABLE __new_settings RENAME TO settings;
--> statement-breakpoint
CREATE TABLE `spent_offcuts` (
	`id` text PRIMARY KEY NOT NULL,
	`from_cut_id` text NOT NULL,
	`label` text NOT NULL,
	`width_nm` integer NOT NULL,
	`length_nm` integer NOT NULL,
	FOREIGN KEY (`from_cut_id`) REFERENCES `cuts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `spent_offcuts_by_cut` ON `spent_offcuts` (`from_cut_id`);
--> statement-breakpoint
ALTER TABLE backup_state ADD worked_at integer;
--> statement-breakpoint
UPDATE backup_state SET worked_at = (SELECT max(at) FROM (
	SELECT changed_at AS at UNION ALL SELECT max(updated_at) FROM projects UNION ALL SELECT max(created_at) FROM rolls
	UNION ALL SELECT max(updated_at) FROM panels UNION ALL SELECT max(created_at) FROM yardage_adjustments));
--> statement-breakpoint
CREATE TRIGGER tally_insert AFTER INSERT ON panels BEGIN
	UPDATE panel_tally SET count = count + 1 WHERE status = new.status;
END;
--> statement-breakpoint
CREATE TRIGGER tally_delete AFTER DELETE ON panels BEGIN
	UPDATE panel_tally SET count = count - 1 WHERE status = old.status;
END;
--> statement-breakpoint
CREATE TRIGGER tally_move AFTER UPDATE OF status ON panels BEGIN
	UPDATE panel_tally SET count = count + (status = new.status) - (status = old.status);
END;
--> statement-breakpoint
CREATE TRIGGER entries_never_edited BEFORE UPDATE ON yardage_adjustments BEGIN
	SELECT RAISE(ABORT, 'Ledger entries are never edited');
END;
