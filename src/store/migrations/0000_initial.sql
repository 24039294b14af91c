CREATE TABLE `logos` (
	`id` text PRIMARY KEY NOT NULL,
	`is_current` integer DEFAULT false NOT NULL,
	`format` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`base64` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sent_copies` (
	`id` text PRIMARY KEY NOT NULL,
	`document_id` text NOT NULL,
	`logo_id` text,
	`event` text NOT NULL,
	`created_at` integer NOT NULL,
	`edition` text NOT NULL,
	`total` text NOT NULL,
	`signer` text NOT NULL,
	`printable` text NOT NULL,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`logo_id`) REFERENCES `logos`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `sent_copies_by_document` ON `sent_copies` (`document_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `sent_copies_by_logo` ON `sent_copies` (`logo_id`);--> statement-breakpoint
CREATE TABLE `backup_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`changed_at` integer NOT NULL,
	`exported_at` integer,
	`unexported_since` integer
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`parent_id` text,
	`kind` text NOT NULL,
	`status` text NOT NULL,
	`title` text NOT NULL,
	`number` text,
	`date` text NOT NULL,
	`currency` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`discount_rate` integer DEFAULT 0 NOT NULL,
	`discount_amount` text,
	`agreed_total` text,
	`agreed_subtotal` text,
	`charges_tax` integer DEFAULT false NOT NULL,
	`tax_name` text DEFAULT '' NOT NULL,
	`no_tax_note` text DEFAULT '' NOT NULL,
	`vat_rate` integer DEFAULT 0 NOT NULL,
	`valid_until` text,
	`deposit_rate` integer DEFAULT 0 NOT NULL,
	`terms` text DEFAULT '' NOT NULL,
	`show_measurements` integer DEFAULT false NOT NULL,
	`section_totals_only` integer DEFAULT false NOT NULL,
	`signature` text,
	`supplier` text DEFAULT '' NOT NULL,
	`supplier_email` text DEFAULT '' NOT NULL,
	`needed_by` text,
	`delivery_address` text DEFAULT '' NOT NULL,
	`will_collect` integer DEFAULT false NOT NULL,
	`shows_prices_to_supplier` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`parent_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `documents_by_number` ON `documents` (`number`);--> statement-breakpoint
CREATE INDEX `documents_by_project` ON `documents` (`project_id`,`kind`,`created_at`);--> statement-breakpoint
CREATE INDEX `documents_by_parent` ON `documents` (`parent_id`);--> statement-breakpoint
CREATE INDEX `documents_by_status` ON `documents` (`kind`,`status`,`valid_until`);--> statement-breakpoint
CREATE TABLE `lines` (
	`id` text PRIMARY KEY NOT NULL,
	`document_id` text NOT NULL,
	`position` integer NOT NULL,
	`is_heading` integer DEFAULT false NOT NULL,
	`code` text DEFAULT '' NOT NULL,
	`description` text NOT NULL,
	`note` text DEFAULT '' NOT NULL,
	`unit` text NOT NULL,
	`quantity` integer NOT NULL,
	`unit_price` integer,
	`cost` integer,
	`vat_rate` integer,
	`option` text,
	`measurements` text,
	`source_item_id` text,
	`source_price` integer,
	`source_cost` integer,
	`credited_line_id` text,
	`credit_amount` text,
	`pack_size` integer,
	`delivered` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `lines_by_document` ON `lines` (`document_id`,`position`);--> statement-breakpoint
CREATE INDEX `lines_by_unit` ON `lines` (`unit`);--> statement-breakpoint
CREATE INDEX `lines_by_item` ON `lines` (`source_item_id`) WHERE "lines"."source_item_id" is not null;--> statement-breakpoint
CREATE TABLE `order_choices` (
	`id` text PRIMARY KEY NOT NULL,
	`choices` text NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `recipes` (
	`id` text PRIMARY KEY NOT NULL,
	`document_id` text,
	`unit` text NOT NULL,
	`labour_cost` integer,
	`ingredients` text NOT NULL,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `recipes_by_document` ON `recipes` (`document_id`);--> statement-breakpoint
CREATE TABLE `item_grams` (
	`id` integer PRIMARY KEY NOT NULL,
	`pricelist_id` text NOT NULL,
	`gram` text NOT NULL,
	`item_count` integer NOT NULL,
	`gaps` text NOT NULL,
	FOREIGN KEY (`pricelist_id`) REFERENCES `pricelists`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `item_grams_by_list` ON `item_grams` (`pricelist_id`,`gram`,`item_count`);--> statement-breakpoint
CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`pricelist_id` text NOT NULL,
	`position` integer NOT NULL,
	`search` text NOT NULL,
	`code` text DEFAULT '' NOT NULL,
	`description` text NOT NULL,
	`repeats_description` integer DEFAULT false NOT NULL,
	`unit` text NOT NULL,
	`unit_price` integer,
	`cost` integer,
	`category` text DEFAULT '' NOT NULL,
	`pack_size` integer,
	`is_imported` integer DEFAULT false NOT NULL,
	`imported_price` integer,
	`last_used_at` integer,
	FOREIGN KEY (`pricelist_id`) REFERENCES `pricelists`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `items_by_position` ON `items` (`pricelist_id`,`position`);--> statement-breakpoint
CREATE INDEX `items_by_category` ON `items` (`pricelist_id`,`category`,`position`);--> statement-breakpoint
CREATE INDEX `items_by_use` ON `items` (`pricelist_id`,`last_used_at`) WHERE "items"."last_used_at" is not null;--> statement-breakpoint
CREATE TABLE `pricelists` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`source_file_name` text DEFAULT '' NOT NULL,
	`imported_at` integer NOT NULL,
	`import_choices` text,
	`item_count` integer DEFAULT 0 NOT NULL,
	`categories` text DEFAULT '[]' NOT NULL,
	`units` text DEFAULT '[]' NOT NULL,
	`supplier` text DEFAULT '' NOT NULL,
	`supplier_email` text DEFAULT '' NOT NULL,
	`is_sample` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `clients` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`company` text DEFAULT '' NOT NULL,
	`email` text DEFAULT '' NOT NULL,
	`phone` text DEFAULT '' NOT NULL,
	`address` text DEFAULT '' NOT NULL,
	`tax_number` text DEFAULT '' NOT NULL,
	`language` text,
	`notes` text DEFAULT '' NOT NULL,
	`is_sample` integer DEFAULT false NOT NULL,
	`name_search` text NOT NULL,
	`contact_search` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `clients_by_name` ON `clients` (`name_search`);--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`client_id` text NOT NULL,
	`name` text NOT NULL,
	`site_address` text DEFAULT '' NOT NULL,
	`status` text NOT NULL,
	`start_date` text,
	`notes` text DEFAULT '' NOT NULL,
	`is_sample` integer DEFAULT false NOT NULL,
	`search` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`client_id`) REFERENCES `clients`(`id`) ON UPDATE no action ON DELETE restrict
);
--> statement-breakpoint
CREATE INDEX `projects_by_client` ON `projects` (`client_id`,`updated_at`);--> statement-breakpoint
CREATE INDEX `projects_by_edit` ON `projects` (`updated_at`);--> statement-breakpoint
CREATE INDEX `projects_by_sample` ON `projects` (`is_sample`);--> statement-breakpoint
CREATE INDEX `projects_by_status` ON `projects` (`status`,`updated_at`);--> statement-breakpoint
CREATE TABLE `rooms` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`name` text NOT NULL,
	`system` text NOT NULL,
	`length` integer NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`openings` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `rooms_by_project` ON `rooms` (`project_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`company_name` text DEFAULT '' NOT NULL,
	`header_lines` text DEFAULT '' NOT NULL,
	`tax_number` text DEFAULT '' NOT NULL,
	`language` text NOT NULL,
	`currency` text NOT NULL,
	`charges_tax` integer DEFAULT true NOT NULL,
	`tax_name` text DEFAULT '' NOT NULL,
	`vat_rate` integer,
	`no_tax_note` text DEFAULT '' NOT NULL,
	`purchase_tax_rate` integer,
	`number_prefix` text DEFAULT 'E' NOT NULL,
	`next_estimate_number` integer DEFAULT 1 NOT NULL,
	`next_order_number` integer DEFAULT 1 NOT NULL,
	`valid_days` integer DEFAULT 30,
	`deposit_rate` integer DEFAULT 0 NOT NULL,
	`terms` text DEFAULT '' NOT NULL,
	`markup` integer,
	`margin_floor` integer,
	`show_margin` integer DEFAULT false NOT NULL,
	`costs_hidden` integer DEFAULT false NOT NULL
);
