CREATE TABLE `bill_files` (
	`id` text PRIMARY KEY NOT NULL,
	`base64` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `documents` ADD `bill` text;--> statement-breakpoint
ALTER TABLE `lines` ADD `bill` text;--> statement-breakpoint
ALTER TABLE `lines` ADD `base_ids` text;--> statement-breakpoint
ALTER TABLE `lines` ADD `price_origin` text;