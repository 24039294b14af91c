CREATE TABLE `deletions` (
	`id` text PRIMARY KEY NOT NULL,
	`record_id` text NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`client_name` text NOT NULL,
	`numbers` text NOT NULL,
	`list_ids` text NOT NULL,
	`deleted_at` integer NOT NULL,
	`version` integer NOT NULL,
	`contents` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `projects` ADD `former_names` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
-- A sample list that was renamed is the user's own.
UPDATE `pricelists` SET `is_sample` = false WHERE `is_sample` AND `name` NOT IN (
	'Sample services', 'Sample materials', 'Sample products',
	'Servicios de ejemplo', 'Materiales de ejemplo', 'Productos de ejemplo',
	'Ouvrages d’exemple', 'Matériaux d’exemple', 'Produits d’exemple',
	'Beispielleistungen', 'Beispielmaterial', 'Beispielprodukte',
	'Lavori di esempio', 'Materiali di esempio', 'Prodotti di esempio',
	'Serviços de exemplo', 'Materiais de exemplo', 'Produtos de exemplo');
