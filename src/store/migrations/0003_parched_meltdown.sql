ALTER TABLE `documents` ADD `taxes_materials_only` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `documents` ADD `sells_at_list` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `lines` ADD `material_share` integer;--> statement-breakpoint
-- A line that sells a material or a product is all material.
UPDATE `lines` SET `material_share` = 1000000000000
WHERE `kind` = 'work' AND EXISTS (
	SELECT 1 FROM `items` JOIN `pricelists` ON `pricelists`.`id` = `items`.`pricelist_id`
	WHERE `items`.`id` = `lines`.`source_item_id` AND `pricelists`.`kind` <> 'service'
);
