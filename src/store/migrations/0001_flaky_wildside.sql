ALTER TABLE `items` ADD `parent_text` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `items` ADD `long_text` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `items` ADD `full_price` integer;--> statement-breakpoint
ALTER TABLE `items` ADD `breaks` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `items` ADD `list_price` integer;--> statement-breakpoint
ALTER TABLE `items` ADD `is_net` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `items` ADD `discount_group` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `items` ADD `quoted` text;--> statement-breakpoint
ALTER TABLE `items` ADD `tax_rate` integer;--> statement-breakpoint
ALTER TABLE `items` ADD `labour` integer;--> statement-breakpoint
ALTER TABLE `items` ADD `material` integer;--> statement-breakpoint
ALTER TABLE `items` ADD `barcode` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `items` ADD `maker_code` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `items` ADD `imported_fields` text;--> statement-breakpoint
ALTER TABLE `pricelists` ADD `delivery_charge` integer;--> statement-breakpoint
ALTER TABLE `pricelists` ADD `free_delivery_from` integer;--> statement-breakpoint
ALTER TABLE `pricelists` ADD `discounts` text DEFAULT '[]' NOT NULL;