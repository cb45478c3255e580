CREATE TABLE `chemicals` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`unit` text NOT NULL,
	`stockMicro` integer NOT NULL,
	`fullStockMicro` integer NOT NULL,
	`lowThresholdMicro` integer NOT NULL,
	`costMinor` integer NOT NULL,
	`costQuantityMicro` integer NOT NULL,
	`registrationNumber` text,
	`activeIngredient` text,
	`concentration` text,
	`precautions` text,
	`reentryTime` text,
	`defaultMethod` text,
	`mixRateMicro` integer,
	`mixRateUnit` text NOT NULL,
	`mixVolumeUnit` text NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`isSample` integer DEFAULT false NOT NULL,
	`searchText` text NOT NULL,
	CONSTRAINT "chemicalUnit" CHECK("chemicals"."unit" in ('ml', 'L', 'g', 'kg', 'unit', 'flOz', 'gal', 'oz', 'lb')),
	CONSTRAINT "chemicalCost" CHECK("chemicals"."costMinor" between 0 and 99999999900),
	CONSTRAINT "chemicalCostQuantity" CHECK("chemicals"."costQuantityMicro" > 0),
	CONSTRAINT "chemicalLowThreshold" CHECK("chemicals"."lowThresholdMicro" >= 0),
	CONSTRAINT "chemicalMethod" CHECK("chemicals"."defaultMethod" in ('spray', 'spot', 'crackAndCrevice', 'bait', 'dust', 'granules', 'fog', 'foam', 'injection', 'trench', 'fumigation', 'other'))
);
--> statement-breakpoint
CREATE TABLE `stockAdjustments` (
	`id` text PRIMARY KEY NOT NULL,
	`chemicalId` text NOT NULL,
	`deltaMicro` integer NOT NULL,
	`reason` text NOT NULL,
	`at` text NOT NULL,
	FOREIGN KEY (`chemicalId`) REFERENCES `chemicals`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "adjustmentReason" CHECK("stockAdjustments"."reason" in ('restock', 'manual', 'usage', 'usage_reversal'))
);
--> statement-breakpoint
CREATE INDEX `adjustmentsByChemical` ON `stockAdjustments` (`chemicalId`,`reason`,`at`);--> statement-breakpoint
CREATE TABLE `clients` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`phone` text,
	`email` text,
	`address` text,
	`notes` text,
	`isSample` integer DEFAULT false NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`searchName` text NOT NULL,
	`searchText` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `clientsByName` ON `clients` (`searchName`,`id`,`searchText`);--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`categoryId` text NOT NULL,
	`amountMinor` integer NOT NULL,
	`note` text,
	`isSample` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`categoryId`) REFERENCES `expenseCategories`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "expenseAmount" CHECK("expenses"."amountMinor" between 1 and 99999999900),
	CONSTRAINT "expenseDate" CHECK("expenses"."date" is date("expenses"."date"))
);
--> statement-breakpoint
CREATE INDEX `expensesByDate` ON `expenses` (`date`,`id`,`categoryId`,`amountMinor`);--> statement-breakpoint
CREATE TABLE `jobObservations` (
	`jobId` text PRIMARY KEY NOT NULL,
	`areaSize` text,
	`temperature` text,
	`wind` text,
	`findings` text,
	`recommendations` text,
	FOREIGN KEY (`jobId`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `jobRecords` (
	`jobId` text PRIMARY KEY NOT NULL,
	`reportNumber` integer,
	`clientName` text NOT NULL,
	`clientPhone` text,
	`clientAddress` text,
	`businessName` text,
	`businessAddress` text,
	`businessPhone` text,
	`businessEmail` text,
	`businessLicense` text,
	`applicatorName` text,
	`applicatorLicense` text,
	FOREIGN KEY (`jobId`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `jobRecords_reportNumber_unique` ON `jobRecords` (`reportNumber`);--> statement-breakpoint
CREATE TABLE `jobSignatures` (
	`jobId` text PRIMARY KEY NOT NULL,
	`signerName` text NOT NULL,
	`signedAt` text NOT NULL,
	`pathData` text NOT NULL,
	FOREIGN KEY (`jobId`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `jobSeries` (
	`id` text PRIMARY KEY NOT NULL,
	`intervalCount` integer NOT NULL,
	`intervalUnit` text NOT NULL,
	`anchorDate` text NOT NULL,
	`anchorIndex` integer NOT NULL,
	`lastOccurrenceIndex` integer NOT NULL,
	`isEnded` integer DEFAULT false NOT NULL,
	CONSTRAINT "seriesIntervalCount" CHECK("jobSeries"."intervalCount" > 0),
	CONSTRAINT "seriesIntervalUnit" CHECK("jobSeries"."intervalUnit" in ('week', 'month')),
	CONSTRAINT "seriesAnchorDate" CHECK("jobSeries"."anchorDate" is date("jobSeries"."anchorDate"))
);
--> statement-breakpoint
CREATE TABLE `jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`clientId` text NOT NULL,
	`pestTypeId` text NOT NULL,
	`serviceTypeId` text NOT NULL,
	`status` text NOT NULL,
	`scheduledDate` text NOT NULL,
	`scheduledTime` text,
	`completedDate` text,
	`startedAt` text,
	`finishedAt` text,
	`location` text,
	`priceMinor` integer NOT NULL,
	`paidMinor` integer DEFAULT 0 NOT NULL,
	`notes` text,
	`seriesId` text,
	`occurrenceIndex` integer,
	`isSample` integer DEFAULT false NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`searchText` text NOT NULL,
	`sortKey` text GENERATED ALWAYS AS (scheduledDate || ' ' || coalesce(scheduledTime, '24:00') || id) STORED NOT NULL,
	FOREIGN KEY (`clientId`) REFERENCES `clients`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`pestTypeId`) REFERENCES `pestTypes`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`serviceTypeId`) REFERENCES `serviceTypes`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`seriesId`) REFERENCES `jobSeries`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "jobStatus" CHECK("jobs"."status" in ('pending', 'in_progress', 'completed', 'cancelled')),
	CONSTRAINT "jobPrice" CHECK("jobs"."priceMinor" between 0 and 99999999900),
	CONSTRAINT "jobPaid" CHECK("jobs"."paidMinor" between 0 and "jobs"."priceMinor"),
	CONSTRAINT "jobScheduledDate" CHECK("jobs"."scheduledDate" is date("jobs"."scheduledDate")),
	CONSTRAINT "jobCompletedDate" CHECK("jobs"."completedDate" is date("jobs"."completedDate")),
	CONSTRAINT "jobCompletedHasDate" CHECK(("jobs"."status" = 'completed') = ("jobs"."completedDate" is not null)),
	CONSTRAINT "jobCompletedAfterScheduled" CHECK("jobs"."completedDate" >= "jobs"."scheduledDate"),
	CONSTRAINT "jobOccurrence" CHECK(("jobs"."seriesId" is null) = ("jobs"."occurrenceIndex" is null))
);
--> statement-breakpoint
CREATE INDEX `jobsBySchedule` ON `jobs` (`sortKey`,`status`,`clientId`,`searchText`);--> statement-breakpoint
CREATE INDEX `jobsByStatus` ON `jobs` (`status`,`sortKey`,`clientId`,`searchText`);--> statement-breakpoint
CREATE INDEX `jobsByLocation` ON `jobs` (`searchText`);--> statement-breakpoint
CREATE INDEX `jobsByClient` ON `jobs` (`clientId`,`sortKey`);--> statement-breakpoint
CREATE INDEX `jobsByCompletion` ON `jobs` (`completedDate`,`priceMinor`,`clientId`,`pestTypeId`,`serviceTypeId`,`id`);--> statement-breakpoint
CREATE INDEX `jobsUnpaid` ON `jobs` (`status`,`sortKey`,`clientId`,`completedDate`,`priceMinor`,`paidMinor`) WHERE paidMinor < priceMinor;--> statement-breakpoint
CREATE UNIQUE INDEX `jobsBySeries` ON `jobs` (`seriesId`,`occurrenceIndex`);--> statement-breakpoint
CREATE TABLE `expenseCategories` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`builtInKey` text,
	`archived` integer DEFAULT false NOT NULL,
	CONSTRAINT "expenseCategoryBuiltInKey" CHECK("expenseCategories"."builtInKey" in ('fuel', 'vehicle', 'equipment', 'insurance', 'licenses', 'marketing', 'office', 'otherExpenses'))
);
--> statement-breakpoint
CREATE TABLE `pestTypes` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`builtInKey` text,
	`archived` integer DEFAULT false NOT NULL,
	CONSTRAINT "pestTypeBuiltInKey" CHECK("pestTypes"."builtInKey" in ('ants', 'bedBugs', 'cockroaches', 'fleas', 'flies', 'generalPests', 'mosquitoes', 'rodents', 'spiders', 'termites', 'wasps'))
);
--> statement-breakpoint
CREATE TABLE `serviceTypes` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`builtInKey` text,
	`archived` integer DEFAULT false NOT NULL,
	CONSTRAINT "serviceTypeBuiltInKey" CHECK("serviceTypes"."builtInKey" in ('inspection', 'initialTreatment', 'routineService', 'perimeterTreatment', 'stationCheck', 'followUp', 'callOut'))
);
--> statement-breakpoint
CREATE TABLE `payments` (
	`id` text PRIMARY KEY NOT NULL,
	`jobId` text NOT NULL,
	`amountMinor` integer NOT NULL,
	`date` text NOT NULL,
	`method` text NOT NULL,
	`createdAt` text NOT NULL,
	FOREIGN KEY (`jobId`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "paymentAmount" CHECK("payments"."amountMinor" between 1 and 99999999900),
	CONSTRAINT "paymentDate" CHECK("payments"."date" is date("payments"."date")),
	CONSTRAINT "paymentMethod" CHECK("payments"."method" in ('cash', 'card', 'transfer', 'check', 'other'))
);
--> statement-breakpoint
CREATE INDEX `paymentsByJob` ON `payments` (`jobId`);--> statement-breakpoint
CREATE INDEX `paymentsByDate` ON `payments` (`date`,`amountMinor`);--> statement-breakpoint
CREATE TABLE `jobPhotos` (
	`id` text PRIMARY KEY NOT NULL,
	`jobId` text NOT NULL,
	`kind` text NOT NULL,
	`filePath` text NOT NULL,
	`takenAt` text NOT NULL,
	FOREIGN KEY (`jobId`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "photoKind" CHECK("jobPhotos"."kind" in ('before', 'after'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `jobPhotos_filePath_unique` ON `jobPhotos` (`filePath`);--> statement-breakpoint
CREATE INDEX `photosByJob` ON `jobPhotos` (`jobId`,`takenAt`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`language` text NOT NULL,
	`theme` text NOT NULL,
	`currencyCode` text,
	`currencySymbol` text NOT NULL,
	`schemaVersion` integer NOT NULL,
	`lastBackupAt` text,
	`lastChangedAt` text,
	`photoDirectory` text NOT NULL,
	`lastReportNumber` integer DEFAULT 0 NOT NULL,
	`businessName` text,
	`businessAddress` text,
	`businessPhone` text,
	`businessEmail` text,
	`businessLicense` text,
	`applicatorName` text,
	`applicatorLicense` text,
	CONSTRAINT "settingsSingleRow" CHECK("settings"."id" = 1),
	CONSTRAINT "settingsLanguage" CHECK("settings"."language" in ('en', 'zh', 'fr', 'hi', 'id', 'ja', 'ko', 'ms', 'es', 'vi')),
	CONSTRAINT "settingsTheme" CHECK("settings"."theme" in ('light', 'dark', 'system'))
);
--> statement-breakpoint
CREATE TABLE `chemicalUsages` (
	`id` text PRIMARY KEY NOT NULL,
	`jobId` text NOT NULL,
	`chemicalId` text NOT NULL,
	`quantityMicro` integer NOT NULL,
	`costMinor` integer NOT NULL,
	`costQuantityMicro` integer NOT NULL,
	`lineCostMinor` integer NOT NULL,
	`usedAt` text NOT NULL,
	`enteredMicro` integer NOT NULL,
	`enteredUnit` text NOT NULL,
	`mixRateMicro` integer,
	`mixRateUnit` text,
	`method` text,
	`areasTreated` text,
	`targetPestTypeId` text,
	`lotNumber` text,
	`productName` text,
	`registrationNumber` text,
	`activeIngredient` text,
	`concentration` text,
	`precautions` text,
	`reentryTime` text,
	FOREIGN KEY (`jobId`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`chemicalId`) REFERENCES `chemicals`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`targetPestTypeId`) REFERENCES `pestTypes`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "usageQuantity" CHECK("chemicalUsages"."quantityMicro" > 0 and "chemicalUsages"."enteredMicro" > 0),
	CONSTRAINT "usageCost" CHECK("chemicalUsages"."costMinor" >= 0 and "chemicalUsages"."lineCostMinor" >= 0),
	CONSTRAINT "usageCostQuantity" CHECK("chemicalUsages"."costQuantityMicro" > 0),
	CONSTRAINT "usageEnteredUnit" CHECK("chemicalUsages"."enteredUnit" in ('ml', 'L', 'g', 'kg', 'unit', 'flOz', 'gal', 'oz', 'lb')),
	CONSTRAINT "usageMethod" CHECK("chemicalUsages"."method" in ('spray', 'spot', 'crackAndCrevice', 'bait', 'dust', 'granules', 'fog', 'foam', 'injection', 'trench', 'fumigation', 'other'))
);
--> statement-breakpoint
CREATE INDEX `usagesByJob` ON `chemicalUsages` (`jobId`,`chemicalId`,`quantityMicro`,`lineCostMinor`);--> statement-breakpoint
CREATE INDEX `usagesByChemical` ON `chemicalUsages` (`chemicalId`,`usedAt`);