CREATE TABLE `achievements` (
	`id` text PRIMARY KEY NOT NULL,
	`unlockedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `day_totals` (
	`date` text PRIMARY KEY NOT NULL,
	`pendingCount` integer DEFAULT 0 NOT NULL,
	`injectedCount` integer DEFAULT 0 NOT NULL,
	`skippedCount` integer DEFAULT 0 NOT NULL,
	`missedCount` integer DEFAULT 0 NOT NULL,
	`onTimeCount` integer DEFAULT 0 NOT NULL,
	`extraCount` integer DEFAULT 0 NOT NULL,
	`outcome` text GENERATED ALWAYS AS (case when skippedCount + missedCount > 0 then 'broken' when pendingCount > 0 then 'open' when injectedCount > 0 then 'complete' end) STORED
);
--> statement-breakpoint
CREATE TABLE `dose_items` (
	`id` text PRIMARY KEY NOT NULL,
	`protocolId` text NOT NULL,
	`kind` text NOT NULL,
	`status` text NOT NULL,
	`scheduledAt` text,
	`loggedAt` text,
	`loggedUtcOffsetMinutes` integer,
	`recordedAt` text,
	`amount` real NOT NULL,
	`unit` text NOT NULL,
	`site` text,
	`notes` text NOT NULL,
	`onTime` integer,
	`wasMissed` integer NOT NULL,
	`xpAwarded` integer NOT NULL,
	`vialId` text,
	`entryAt` text GENERATED ALWAYS AS (coalesce(loggedAt, scheduledAt)) VIRTUAL NOT NULL,
	FOREIGN KEY (`protocolId`) REFERENCES `protocols`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`vialId`) REFERENCES `vials`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `dose_items_slot` ON `dose_items` (`protocolId`,`scheduledAt`);--> statement-breakpoint
CREATE INDEX `dose_items_by_schedule` ON `dose_items` (`scheduledAt`);--> statement-breakpoint
CREATE INDEX `dose_items_by_time` ON `dose_items` (`entryAt`,`id`);--> statement-breakpoint
CREATE INDEX `dose_items_by_status` ON `dose_items` (`status`,`entryAt`,`id`);--> statement-breakpoint
CREATE INDEX `dose_items_by_protocol` ON `dose_items` (`protocolId`,`entryAt`,`id`);--> statement-breakpoint
CREATE INDEX `dose_items_by_protocol_status` ON `dose_items` (`protocolId`,`status`,`entryAt`,`id`);--> statement-breakpoint
CREATE INDEX `dose_items_by_site` ON `dose_items` (`site`,`entryAt`);--> statement-breakpoint
CREATE INDEX `dose_items_by_vial` ON `dose_items` (`vialId`,`entryAt`,`id`);--> statement-breakpoint
CREATE TABLE `peptides` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`category` text NOT NULL,
	`isCustom` integer NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `peptides_name_unique` ON `peptides` (`name`);--> statement-breakpoint
CREATE TABLE `protocol_totals` (
	`protocolId` text PRIMARY KEY NOT NULL,
	`injectedCount` integer DEFAULT 0 NOT NULL,
	`entryCount` integer DEFAULT 0 NOT NULL,
	`totalXp` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`protocolId`) REFERENCES `protocols`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `protocols` (
	`id` text PRIMARY KEY NOT NULL,
	`peptideId` text NOT NULL,
	`doseAmount` real NOT NULL,
	`doseUnit` text NOT NULL,
	`scheduleType` text NOT NULL,
	`weekdays` text NOT NULL,
	`intervalValue` integer NOT NULL,
	`timesOfDay` text NOT NULL,
	`startAt` text NOT NULL,
	`cycleOnDays` integer,
	`cycleOffDays` integer,
	`finishAfterCount` integer,
	`followUpCount` integer NOT NULL,
	`followUpSpacingMin` integer NOT NULL,
	`color` text NOT NULL,
	`state` text NOT NULL,
	`pausedAt` text,
	`pauseReason` text,
	`finishedAt` text,
	`finishReason` text,
	`generatedUntil` text NOT NULL,
	`unopenedVialCount` integer NOT NULL,
	`supplyLeadDays` integer,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	FOREIGN KEY (`peptideId`) REFERENCES `peptides`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `reminder_refs` (
	`notificationId` text PRIMARY KEY NOT NULL,
	`subjectId` text,
	`fireAtMs` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`disclaimerAccepted` integer NOT NULL,
	`onboardingCompleted` integer NOT NULL,
	`defaultUnit` text NOT NULL,
	`defaultFollowUpCount` integer NOT NULL,
	`defaultFollowUpSpacingMin` integer NOT NULL,
	`showNamesInReminders` integer NOT NULL,
	`proActive` integer NOT NULL,
	`proCheckedAt` integer,
	`proClockReadAt` integer,
	`lastResponseId` text
);
--> statement-breakpoint
CREATE TABLE `vials` (
	`id` text PRIMARY KEY NOT NULL,
	`protocolId` text NOT NULL,
	`totalDoses` integer NOT NULL,
	`dosesRemaining` integer NOT NULL,
	`openedAt` text NOT NULL,
	`useBy` text NOT NULL,
	`useByDays` integer,
	`lot` text NOT NULL,
	`closedAt` text,
	`closeReason` text,
	FOREIGN KEY (`protocolId`) REFERENCES `protocols`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `vials_by_protocol` ON `vials` (`protocolId`,`openedAt`);--> statement-breakpoint
CREATE UNIQUE INDEX `vials_open` ON `vials` (`protocolId`) WHERE closedAt is null;