ALTER TABLE `documents` ADD `earlier_discount_amount` text;--> statement-breakpoint
ALTER TABLE `lines` ADD `rounding` integer DEFAULT 0 NOT NULL;