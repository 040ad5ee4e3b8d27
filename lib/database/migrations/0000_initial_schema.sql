CREATE TABLE `break_tracks` (
	`ownerId` text NOT NULL,
	`trackId` text NOT NULL,
	`position` integer NOT NULL,
	PRIMARY KEY(`ownerId`, `trackId`),
	FOREIGN KEY (`ownerId`) REFERENCES `templates`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`trackId`) REFERENCES `tracks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `break_tracks_track` ON `break_tracks` (`trackId`);--> statement-breakpoint
CREATE TABLE `dances` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`style` text NOT NULL,
	`targetBpm` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `log_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`templateName` text NOT NULL,
	`startedAt` text NOT NULL,
	`endedAt` text NOT NULL,
	`status` text NOT NULL,
	`items` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `log_entries_started_at` ON `log_entries` (`startedAt`);--> statement-breakpoint
CREATE TABLE `playlist_tracks` (
	`ownerId` text NOT NULL,
	`trackId` text NOT NULL,
	`position` integer NOT NULL,
	PRIMARY KEY(`ownerId`, `trackId`),
	FOREIGN KEY (`ownerId`) REFERENCES `playlists`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`trackId`) REFERENCES `tracks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `playlist_tracks_track` ON `playlist_tracks` (`trackId`);--> statement-breakpoint
CREATE TABLE `playlists` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `properties` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `templates` (
	`id` text PRIMARY KEY NOT NULL,
	`options` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tracks` (
	`id` text PRIMARY KEY NOT NULL,
	`fileUri` text NOT NULL,
	`sourcePath` text NOT NULL,
	`sizeBytes` integer NOT NULL,
	`md5` text NOT NULL,
	`isMissing` integer NOT NULL,
	`importedAt` text NOT NULL,
	`title` text NOT NULL,
	`artist` text NOT NULL,
	`album` text NOT NULL,
	`genre` text NOT NULL,
	`durationSec` real NOT NULL,
	`taggedTempo` real,
	`danceId` text,
	`needsDanceReview` integer NOT NULL,
	`bpm` real,
	`bpmSource` text NOT NULL,
	`rating` integer NOT NULL,
	`gainCorrectionDb` real NOT NULL,
	`skipStartSec` real NOT NULL,
	`secondHighlightSec` real,
	`editedFields` text NOT NULL,
	`analysisStatus` text NOT NULL,
	`measuredLoudnessDb` real,
	`leadingSilenceSec` real NOT NULL,
	FOREIGN KEY (`danceId`) REFERENCES `dances`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tracks_content` ON `tracks` (`md5`,`sizeBytes`);